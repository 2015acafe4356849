import { useNavigation } from '@react-navigation/native'
import { emailSchema } from '@relaxed/core/schemas/account'
import { useTranslation } from 'react-i18next'
import { TextForm } from '../../../components/Form/TextForm'
import { sendCode } from '../../../stores/account'

export function EmailForm() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <TextForm
      field={{
        label: t('signIn.email'),
        hint: t('signIn.intro'),
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      problemOf={(text) =>
        emailSchema.safeParse(text).success ? undefined : t('signIn.emailInvalid')
      }
      submitLabel={t('signIn.sendCode')}
      onSubmit={async (text) => {
        await sendCode(emailSchema.parse(text))
        navigation.navigate('SignInCode')
      }}
    />
  )
}
