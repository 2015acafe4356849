import { useNavigation } from '@react-navigation/native'
import { formatDuration } from '@relaxed/core/units/units'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RouteSketch } from '../../../components/Route/RouteSketch'
import { Row } from '../../../components/Basics/Row'
import { formatDay, formatDistance } from '../../../locales/format'
import { useAccount } from '../../../stores/account'
import { useProfile } from '../../../stores/profile'
import { useRun } from '../../../stores/runs'
import { mayBeShared, type RunEntry } from '../../../stores/savedRun'
import { usePalette } from '../../../theme'

const EXCERPT = /^.{60}(?=.)/u

function excerptOf(note: string): string {
  const line = note.replace(/\s+/g, ' ')
  const [start] = EXCERPT.exec(line) ?? []
  return start ? `${start}…` : line
}

export function RunRow({ entry: { id, day } }: { entry: RunEntry }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { mapGround } = usePalette()
  const { units } = useProfile()
  const hasAccount = Boolean(useAccount())
  const run = useRun(id)
  if (!run) return null
  return (
    <Row
      title={formatDay(day, 'short')}
      details={[
        `${formatDistance(units, run.distanceM)} · ${formatDuration(run.activeSeconds)}`,
        run.note && excerptOf(run.note),
        Boolean(run.otherNotes?.length) && t('run.history.twoNotes'),
        hasAccount &&
          run.syncState === 'local' &&
          t(run.refused ? 'run.history.refused' : 'run.history.waiting'),
        run.visibility === 'private' && mayBeShared(run) && t('run.visibility.stillShared'),
      ]}
      leading={
        <View style={[styles.thumbnail, { backgroundColor: mapGround }]}>
          <RouteSketch path={run.thumbnail} size={56} />
        </View>
      }
      onPress={() => navigation.navigate('RunDetail', { id })}
    />
  )
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: 10 },
})
