import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Bar } from 'react-native-progress'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import type { Progress } from '../../../stores/files'
import { usePalette } from '../../../theme'

interface Props {
  label: string
  progress: Progress
  cancelLabel?: string
  onCancel(): void
}

export function JobProgress({ label, progress, cancelLabel, onCancel }: Props) {
  const { t } = useTranslation()
  const { green, divider } = usePalette()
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
        <Bar
          progress={progress.percent / 100}
          width={null}
          height={10}
          borderRadius={5}
          borderWidth={0}
          animated={false}
          color={green}
          unfilledColor={divider}
        />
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
