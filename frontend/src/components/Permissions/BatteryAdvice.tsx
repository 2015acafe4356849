import { useTranslation } from 'react-i18next'
import { HAS_BATTERY_SAVER, openBatterySettings } from '../../device/sensors/battery'
import { ActionButton } from '../Basics/ActionButton'
import { Notice } from '../Messages/Notice'

export function BatteryAdvice() {
  const { t } = useTranslation()
  if (!HAS_BATTERY_SAVER) return null
  return (
    <Notice icon="battery-half-outline" text={t('permissions.battery.body')}>
      <ActionButton
        kind="second"
        label={t('permissions.battery.action')}
        onPress={openBatterySettings}
      />
    </Notice>
  )
}
