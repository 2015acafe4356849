import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useProfile } from '../../stores/profile'
import { useCalendar } from '../../stores/today'
import { circle, COLUMN, GAP, ROW, TOUCH_TARGET, useLargeText, usePalette } from '../../theme'
import { AppText } from '../Basics/AppText'
import { Icon } from '../Basics/Icon'
import { Tappable } from '../Basics/Tappable'

function initialsOf(name: string): string {
  const initials = name.split(/\s+/, 2).map((word) => [...word][0])
  return initials.join('').toUpperCase()
}

const partOfDay = (hour: number) =>
  hour < 5 || hour >= 19 ? 'evening' : hour < 12 ? 'morning' : 'afternoon'

/** With no `title`, it greets the runner. */
export function GreetingHeader({
  title,
  onAvatarPress,
}: {
  title?: string
  onAvatarPress(): void
}) {
  const { t } = useTranslation()
  const { header, accent, onAccent } = usePalette()
  const { displayName } = useProfile()
  const greeting = t(`home.greeting.${useCalendar(({ hour }) => partOfDay(hour))}`)
  const variant = useLargeText() ? 'small' : 'subtitle'
  return (
    <View style={{ backgroundColor: header, paddingTop: useSafeAreaInsets().top }}>
      {useIsFocused() && <StatusBar style="light" />}
      <View style={styles.bar}>
        <AppText
          variant={variant}
          tone="onHeader"
          heading={1}
          numberOfLines={2}
          style={styles.title}
        >
          {title ?? (displayName ? `${greeting}, ${displayName}` : greeting)}
        </AppText>
        <Tappable
          aria-label={t('home.openProfile')}
          onPress={onAvatarPress}
          style={[styles.avatar, { backgroundColor: accent }]}
        >
          {displayName ? (
            <Text
              aria-hidden
              allowFontScaling={false}
              style={[styles.initials, { color: onAccent }]}
            >
              {initialsOf(displayName)}
            </Text>
          ) : (
            <Icon name="person" tone="onAccent" />
          )}
        </Tappable>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...ROW, ...COLUMN, gap: GAP, paddingHorizontal: GAP, paddingVertical: 10 },
  title: { flex: 1, fontWeight: '700' },
  avatar: circle(TOUCH_TARGET),
  initials: { fontSize: 18, fontWeight: '700' },
})
