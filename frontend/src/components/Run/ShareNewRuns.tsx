import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { setSharesNewRuns, useSharesNewRuns } from '../../stores/groups/newRunSharing'
import { ROW, TOUCH_TARGET } from '../../theme'
import { AppText } from '../Basics/AppText'
import { Icon } from '../Basics/Icon'
import { Tappable } from '../Basics/Tappable'

/** Whether Run summary starts at Shared. It is kept as it is tapped. */
export function ShareNewRuns() {
  const { t } = useTranslation()
  const isOn = useSharesNewRuns()
  return (
    <Tappable
      role="checkbox"
      aria-checked={isOn}
      aria-label={t('groups.shareNew.label')}
      onPress={() => setSharesNewRuns(!isOn)}
      style={styles.line}
    >
      <Icon name={isOn ? 'checkbox' : 'square-outline'} size={24} />
      <AppText style={styles.label}>{t('groups.shareNew.label')}</AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  line: { ...ROW, gap: 10, minHeight: TOUCH_TARGET },
  label: { flex: 1 },
})
