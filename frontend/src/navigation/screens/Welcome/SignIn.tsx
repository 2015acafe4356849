import { Landscape } from '../../../components/Landscape'
import { Page } from '../../../components/Page'
import { EmailForm } from './EmailForm'

/** For someone who began without an account. */
export function SignIn() {
  return (
    <Page>
      <Landscape height={140} />
      <EmailForm />
    </Page>
  )
}
