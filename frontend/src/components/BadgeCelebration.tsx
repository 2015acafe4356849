import type { BadgeCode } from '@relaxed/core/badges'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { endCelebration, useCelebration } from '../stores/badges'
import { ActionButton } from './ActionButton'
import { AppText } from './AppText'
import { BadgeMedal } from './BadgeMedal'
import { Sheet } from './Sheet'

// Reanimated jumps straight to the end when motion is reduced.
function ArrivingMedal({ code }: { code: BadgeCode }) {
  const arrived = useSharedValue(0)
  useEffect(() => arrived.set(withSpring(1, { duration: 900, dampingRatio: 0.55 })), [arrived])
  const motion = useAnimatedStyle(() => ({
    transform: [{ scale: arrived.get() }, { rotate: `${(arrived.get() - 1) * 60}deg` }],
  }))
  return (
    <Animated.View testID="badge-animation" style={motion}>
      <BadgeMedal code={code} earned size={128} />
    </Animated.View>
  )
}

export function BadgeCelebration() {
  const { t } = useTranslation()
  const code = useCelebration(({ codes }) => codes[0])
  if (!code) return null
  return (
    <Sheet title={t('badges.celebrate')} onClose={endCelebration}>
      <ArrivingMedal key={code} code={code} />
      <AppText variant="strong" centred>
        {t(`badges.title.${code}`)}
      </AppText>
      <ActionButton label={t('badges.thanks')} onPress={endCelebration} />
    </Sheet>
  )
}
