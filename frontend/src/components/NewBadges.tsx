import { useIsFocused } from '@react-navigation/native'
import type { BadgeCode } from '@relaxed/core/badges'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated'
import { markBadgesSeen, useNewBadges } from '../stores/badges'
import { useProfile } from '../stores/profile'
import { RADIUS, useLargeText, usePalette } from '../theme'
import { AppText } from './AppText'
import { BadgeMedal } from './BadgeMedal'
import { badgeWords } from './badgeWords'
import { guardTaps } from './DoubleTapGuard'
import { Chip } from './Run/Chip'

/** Lets the screen slide in first. */
const DELAY_MS = 300

// Reanimated jumps straight to the end when motion is reduced.
function ArrivingBadge({ code }: { code: BadgeCode }) {
  const { t } = useTranslation()
  const { title, done } = badgeWords(code, useProfile().units)
  const arrived = useSharedValue(0)
  useEffect(
    () => arrived.set(withDelay(DELAY_MS, withSpring(1, { duration: 900, dampingRatio: 0.55 }))),
    [arrived],
  )
  const motion = useAnimatedStyle(() => ({
    transform: [{ scale: arrived.get() }, { rotate: `${(arrived.get() - 1) * 60}deg` }],
  }))
  return (
    <View accessible style={[styles.badge, !useLargeText() && styles.row]}>
      <Animated.View testID="badge-animation" style={motion}>
        <BadgeMedal code={code} earned size={64} />
      </Animated.View>
      <View style={styles.words}>
        <AppText variant="small">{t('badges.celebrate')}</AppText>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="small">{done}</AppText>
      </View>
    </View>
  )
}

/** Badges that the runner has not yet seen. They cover nothing, and stay until they are thanked. */
export function NewBadges() {
  const { t } = useTranslation()
  const { accentSoft } = usePalette()
  const codes = useNewBadges()
  // Only on the screen in front, so that the animation is not spent behind another.
  if (!useIsFocused() || !codes.length) return null
  function thank() {
    guardTaps()
    markBadgesSeen(codes)
  }
  return (
    <View role="status" style={[styles.card, { backgroundColor: accentSoft }]}>
      {codes.map((code) => (
        <ArrivingBadge key={code} code={code} />
      ))}
      <View style={styles.thanks}>
        <Chip role="button" icon="checkmark" label={t('badges.thanks')} onPress={thank} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, padding: 14, paddingBottom: 6, gap: 12 },
  badge: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1 },
  thanks: { alignSelf: 'flex-end', marginTop: -12 },
})
