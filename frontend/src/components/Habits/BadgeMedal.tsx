import type { BadgeCode } from '@relaxed/core/habits/badges'
import { View } from 'react-native'
import { circle, usePalette } from '../../theme'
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

interface Props {
  code: BadgeCode
  earned: boolean
  size?: number
}

export function BadgeMedal({ code, earned, size = 72 }: Props) {
  const { accent, accentSoft, ground, divider } = usePalette()
  const look = {
    backgroundColor: earned ? accent : ground,
    borderColor: earned ? accentSoft : divider,
  }
  return (
    <View style={[circle(size), look, { alignSelf: 'center', borderWidth: size / 14 }]}>
      <Icon name={ICONS[code]} tone={earned ? 'onAccent' : 'outline'} size={size * 0.45} />
    </View>
  )
}
