import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { AppText } from '../../../components/Basics/AppText'
import { ProgressBar } from '../../../components/Basics/ProgressBar'
import type { Progress } from '../../../stores/job'

interface Props {
  label: string
  progress: Progress
  cancelLabel?: string
  onCancel(): void
}

export function JobProgress({ label, progress, cancelLabel, onCancel }: Props) {
  const { t } = useTranslation()
  return (
    <View style={styles.job}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={progress.percent}
        style={styles.job}
      >
        <AppText variant="strong">{label}</AppText>
        <ProgressBar share={progress.percent / 100} />
      </View>
      <ActionButton
        kind="second"
        label={cancelLabel ?? t('common.cancel')}
        busy={progress.cancelled}
        onPress={onCancel}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  job: { gap: 12 },
})
