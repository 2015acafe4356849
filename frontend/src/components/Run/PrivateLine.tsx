import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ROW, TOUCH_TARGET } from '../../theme'
import { guardTaps } from '../Layout/DoubleTapGuard'
import { Hint } from '../Basics/Hint'
import { Icon } from '../Basics/Icon'
import { Tappable } from '../Basics/Tappable'

/** Stands in for the choice of who sees a run, while there is nobody to share it with. */
export function PrivateLine({ hint, onOpen }: { hint: string; onOpen(): void }) {
  const { t } = useTranslation()
  function open() {
    guardTaps()
    onOpen()
  }
  return (
    <Tappable
      aria-expanded={false}
      accessibilityHint={t('run.visibility.label')}
      onPress={open}
      style={styles.line}
    >
      <Icon name="lock-closed-outline" tone="muted" size={18} />
      <Hint style={styles.words}>{`${t('run.visibility.private')}. ${hint}`}</Hint>
      <Icon name="chevron-down" tone="muted" size={18} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  line: { ...ROW, gap: 8, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
})
