import { i18n } from '../../../locales/i18n'
import { failedWith } from '../../../stores/errors'

export const explainUnsentCode = (error: unknown) =>
  failedWith(error, 'unavailable') && i18n.t('signIn.mailFailed')
