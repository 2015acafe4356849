import { dayOfRun } from '@relaxed/core/calendar'
import type { Recording } from '@relaxed/core/schemas/run'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../../components/Basics/AppText'
import { Hint } from '../../../../components/Basics/Hint'
import { formatInstant } from '../../../../locales/format'
import { ROW } from '../../../../theme'
import { OutingWeek } from './OutingWeek'
import { useWarmLine } from './useWarmLine'

export function OutingHeading({ run }: { run: Recording }) {
  return (
    <View style={styles.heading}>
      <AppText variant="subtitle" testID="warm-line">
        {useWarmLine(run)}
      </AppText>
      <View style={styles.when}>
        <Hint>{formatInstant(Date.parse(run.startedAt), run.timeZone, 'moment')}</Hint>
        <OutingWeek day={dayOfRun(run)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
  when: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', gap: 4 },
})
