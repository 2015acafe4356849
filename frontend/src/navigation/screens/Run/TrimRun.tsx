import { useNavigation } from '@react-navigation/native'
import { earliestEnd, trimEnd } from '@relaxed/core/route/trim'
import type { Recording } from '@relaxed/core/schemas/run'
import { formatDuration } from '@relaxed/core/units'
import { useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { ConfirmButton } from '../../../components/ConfirmButton'
import { Slider } from '../../../components/Form/Slider'
import { Page } from '../../../components/Page'
import { RouteMap } from '../../../components/Route/RouteMap'
import { useRunDrawing } from '../../../components/Route/useRunDrawing'
import { FigureGrid } from '../../../components/Run/FigureGrid'
import { formatDistance } from '../../../locales/format'
import { useLiveRun } from '../../../stores/liveRun'
import { useProfile } from '../../../stores/profile'
import { keepTrim } from '../../../stores/summary'
import { WithRecording, type RunScreenProps } from '../History/WithRecording'

const SLIDER_STEPS = 300

function TrimEditor({ run }: { run: Recording }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { units } = useProfile()
  const [position, setPosition] = useState(SLIDER_STEPS)
  const earliest = useMemo(() => earliestEnd(run), [run])
  // Deferred, so that the thumb keeps moving while a long route is redrawn.
  const end =
    earliest + (Date.parse(run.endedAt) - earliest) * (useDeferredValue(position) / SLIDER_STEPS)
  const trimmed = useMemo(() => trimEnd(run, end), [run, end])
  const figures = {
    distance: formatDistance(units, trimmed.distanceM),
    time: formatDuration(trimmed.activeSeconds),
  }

  function confirm() {
    keepTrim(trimmed)
    navigation.goBack()
  }
  const action =
    trimmed === run ? (
      <ActionButton kind="second" label={t('trim.keepAll')} onPress={confirm} />
    ) : (
      <ConfirmButton
        kind="main"
        label={t('trim.action')}
        title={t('trim.confirm.title')}
        body={t('trim.confirm.body', figures)}
        onConfirm={confirm}
      />
    )

  return (
    <Page footer={action}>
      <Card flush>
        <RouteMap
          {...useRunDrawing(trimmed)}
          framing={useRunDrawing(run).drawing}
          style={styles.map}
        />
      </Card>
      <Card>
        <AppText>{t('trim.body')}</AppText>
        <Slider
          label={t('trim.slider')}
          spokenValue={`${figures.distance}, ${figures.time}`}
          max={SLIDER_STEPS}
          onChange={setPosition}
        />
      </Card>
      <FigureGrid figures={{ distance: trimmed.distanceM, time: trimmed.activeSeconds }} />
    </Page>
  )
}

export function TrimRun({ route: { params } }: RunScreenProps) {
  // Until it is saved, a run can be trimmed afresh from its whole length.
  const whole = useLiveRun(({ finished }) => (finished?.id === params.id ? finished : null))
  return <WithRecording id={params.id}>{(run) => <TrimEditor run={whole ?? run} />}</WithRecording>
}

const styles = StyleSheet.create({
  map: { height: 280 },
})
