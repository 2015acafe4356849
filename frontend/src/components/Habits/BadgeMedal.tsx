import type { BadgeCode } from '@relaxed/core/habits/badges'
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../../theme'
import { Icon, type IconName } from '../Basics/Icon'

const ICONS: Record<BadgeCode, IconName> = {
  firstRun: 'footsteps',
  threeInAWeek: 'sunny',
  fourWeeks: 'leaf',
  fiftyKm: 'map',
  eightWeeks: 'flower',
  twentyFiveRuns: 'walk',
  hundredKm: 'trail-sign',
  thirteenWeeks: 'partly-sunny',
  twoHundredFiftyKm: 'compass',
  twentySixWeeks: 'rose',
  hundredRuns: 'heart',
  fiveHundredKm: 'earth',
}

export function BadgeMedal({
  code,
  earned,
  size = 72,
}: {
  code: BadgeCode
  earned: boolean
  size?: number
}) {
  const { accent, accentSoft, ground, divider } = usePalette()
  const look = {
    backgroundColor: earned ? accent : ground,
    borderColor: earned ? accentSoft : divider,
  }
  return (
    <View
      style={[
        styles.medal,
        look,
        { width: size, height: size, borderRadius: size / 2, borderWidth: size / 14 },
      ]}
    >
      <Icon name={ICONS[code]} tone={earned ? 'onAccent' : 'outline'} size={size * 0.45} />
    </View>
  )
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
})
