import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { usePalette } from '../../theme'

export function Loading() {
  const { t } = useTranslation()
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().green}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  )
}

const styles = StyleSheet.create({
  spinner: { padding: 40 },
})
