import { Illustration } from '../../../components/Illustrations/Illustration'
import { Page } from '../../../components/Layout/Page'
import { EmailForm } from './EmailForm'
import { PrivacyLink } from './PrivacyLink'

/** For someone who began without an account. */
export function SignIn() {
  return (
    <Page>
      <Illustration picture="signIn" height={140} />
      <EmailForm />
      <PrivacyLink />
    </Page>
  )
}
