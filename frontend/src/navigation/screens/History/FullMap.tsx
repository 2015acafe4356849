import type { Recording } from '@relaxed/core/schemas/run'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RouteMap } from '../../../components/Route/RouteMap'
import { useMapHeader } from '../../../components/Route/useMapHeader'
import { useRunDrawing } from '../../../components/Route/useRunDrawing'
import { WithRecording, type RunScreenProps } from './WithRecording'

function MovableMap({ run }: { run: Recording }) {
  const { bottom } = useSafeAreaInsets()
  useMapHeader()
  return (
    <RouteMap {...useRunDrawing(run)} tiles movable style={{ flex: 1, marginBottom: bottom }} />
  )
}

export function FullMap({ route }: RunScreenProps) {
  return <WithRecording id={route.params.id}>{(run) => <MovableMap run={run} />}</WithRecording>
}
