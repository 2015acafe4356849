import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import { TOUCH_TARGET } from '../../theme'
import { AppText } from '../Basics/AppText'
import { guardTaps } from '../Layout/DoubleTapGuard'
import { Icon } from '../Basics/Icon'

/** Stands in for the choice of who sees a run, while there is nobody to share it with. */
export function PrivateLine({ hint, onOpen }: { hint: string; onOpen(): void }) {
  const { t } = useTranslation()
  function open() {
    guardTaps()
    onOpen()
  }
  return (
    <Pressable
      role="button"
      aria-expanded={false}
      accessibilityHint={t('run.visibility.label')}
      onPress={open}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      <Icon name="lock-closed-outline" tone="muted" size={18} />
      <AppText variant="small" tone="muted" style={styles.words}>
        {`${t('run.visibility.private')}. ${hint}`}
      </AppText>
      <Icon name="chevron-down" tone="muted" size={18} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
  pressed: { opacity: 0.6 },
})
