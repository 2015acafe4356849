import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Message } from '../../../components/Messages/Message'
import { Page } from '../../../components/Layout/Page'
import { locationProblem } from '../../../components/Permissions/locationProblem'
import { SettingsButton } from '../../../components/Permissions/SettingsButton'
import { usePermissions } from '../../../stores/permissions'
import { useStart } from './useStart'

/** It follows the permission, so coming back from Settings leaves just one tap on Start. */
export function LocationHelp() {
  const { t } = useTranslation()
  const state = usePermissions(({ location }) => location) ?? 'askable'
  const start = useStart()
  return (
    <Page>
      {state === 'granted' ? (
        <Message
          picture="ready"
          title={t('permissions.help.readyTitle')}
          body={t('permissions.help.ready')}
        >
          <ActionButton label={t('home.start')} onPress={start} />
        </Message>
      ) : (
        <Message
          picture="noLocation"
          title={t('permissions.help.title')}
          body={locationProblem(state)}
        >
          <SettingsButton state={state} />
          <ActionButton kind="second" label={t('common.retry')} onPress={start} />
        </Message>
      )}
    </Page>
  )
}
