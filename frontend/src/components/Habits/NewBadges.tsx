import type { BadgeCode } from '@relaxed/core/habits/badges'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated'
import { markBadgesSeen, useBadgesOfSave, useNewBadges } from '../../stores/badges'
import { useProfile } from '../../stores/profile'
import { RADIUS, ROW, useLargeText, usePalette } from '../../theme'
import { AppText } from '../Basics/AppText'
import { BadgeMedal } from './BadgeMedal'
import { badgeWords } from './badgeWords'
import { guardTaps } from '../Layout/DoubleTapGuard'
import { Chip } from '../Run/Chip'

/** Lets the screen slide in first. */
const DELAY_MS = 300
const MOST_NAMED = 3
const MEDAL_SIZE = 64

// Reanimated jumps straight to the end when motion is reduced.
function ArrivingMedal({ code }: { code: BadgeCode }) {
  const arrived = useSharedValue(0)
  useEffect(
    () => arrived.set(withDelay(DELAY_MS, withSpring(1, { duration: 900, dampingRatio: 0.55 }))),
    [arrived],
  )
  const motion = useAnimatedStyle(() => ({
    transform: [{ scale: arrived.get() }, { rotate: `${(arrived.get() - 1) * 60}deg` }],
  }))
  return (
    <Animated.View testID="badge-animation" style={motion}>
      <BadgeMedal code={code} earned size={MEDAL_SIZE} />
    </Animated.View>
  )
}

/** One card, however many badges. It covers nothing, and stays until it is thanked. */
function NewBadgesCard({ codes, animated }: { codes: BadgeCode[]; animated?: boolean }) {
  const { t } = useTranslation()
  const { accentSoft } = usePalette()
  const { units } = useProfile()
  const largeText = useLargeText()
  const code = codes.at(-1)
  if (!code) return null

  const named = codes.slice(0, MOST_NAMED).map((each) => badgeWords(each, units).title)
  const [titles, more] = [named.join(', '), codes.length - named.length]
  const isOne = codes.length === 1
  const allTitles = more ? t('badges.andMore', { titles, more }) : titles
  function thank() {
    guardTaps()
    markBadgesSeen(codes)
  }
  return (
    <View role="status" style={[styles.card, { backgroundColor: accentSoft }]}>
      <View accessible style={[styles.badge, !largeText && styles.row]}>
        {animated ? (
          <ArrivingMedal code={code} />
        ) : (
          <BadgeMedal code={code} earned size={MEDAL_SIZE} />
        )}
        <View style={styles.words}>
          {isOne && <AppText variant="small">{t('badges.celebrate')}</AppText>}
          <AppText variant="subtitle">
            {isOne ? titles : t('badges.celebrateMany', { amount: codes.length })}
          </AppText>
          <AppText variant="small">{isOne ? badgeWords(code, units).done : allTitles}</AppText>
        </View>
      </View>
      <View style={styles.thanks}>
        <Chip role="button" icon="checkmark" label={t('badges.thanks')} onPress={thank} />
      </View>
    </View>
  )
}

/** What the Save that led to this screen earned. This is a badge's one animation. */
export const BadgesOfSave = () => <NewBadgesCard animated codes={useBadgesOfSave()} />

/** Every badge that is yet to be thanked. */
export const NewBadges = () => <NewBadgesCard codes={useNewBadges()} />

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, padding: 14, paddingBottom: 6 },
  badge: { gap: 14 },
  row: ROW,
  words: { flexShrink: 1 },
  thanks: { alignSelf: 'flex-end' },
})
