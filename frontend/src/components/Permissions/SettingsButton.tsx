import { useState, type ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { openSettings } from '../../stores/permissions'
import type { PermissionState } from '../../device/sensors/permissionTypes'
import { ActionButton } from '../Basics/ActionButton'
import { AppText } from '../Basics/AppText'
import { Sheet } from '../Messages/Sheet'

type Props = { state: PermissionState } & Pick<
  ComponentProps<typeof ActionButton>,
  'kind' | 'spokenLabel'
>

/** Opens the place where a permission can be changed. In a browser, it says where that is. */
export function SettingsButton({ state, ...look }: Props) {
  const { t } = useTranslation()
  const [explaining, setExplaining] = useState(false)
  const close = () => setExplaining(false)
  return (
    <>
      <ActionButton
        {...look}
        label={t('common.settings')}
        onPress={async () => setExplaining(!(await openSettings(state)))}
      />
      {explaining && (
        <Sheet title={t('permissions.browser.title')} onClose={close}>
          <AppText centred>{t('permissions.browser.body')}</AppText>
          <ActionButton label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </>
  )
}
