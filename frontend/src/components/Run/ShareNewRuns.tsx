import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import { setSharesNewRuns, useSharesNewRuns } from '../../stores/groups/newRunSharing'
import { TOUCH_TARGET } from '../../theme'
import { AppText } from '../Basics/AppText'
import { Icon } from '../Basics/Icon'

/** Whether Run summary starts at Shared. It is kept as it is tapped. */
export function ShareNewRuns() {
  const { t } = useTranslation()
  const isOn = useSharesNewRuns()
  return (
    <Pressable
      role="checkbox"
      aria-checked={isOn}
      aria-label={t('groups.shareNew.label')}
      onPress={() => setSharesNewRuns(!isOn)}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      <Icon name={isOn ? 'checkbox' : 'square-outline'} size={24} />
      <AppText style={styles.label}>{t('groups.shareNew.label')}</AppText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TOUCH_TARGET },
  label: { flex: 1 },
  pressed: { opacity: 0.7 },
})
