import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Message } from '../../../components/Messages/Message'
import { Page } from '../../../components/Layout/Page'
import { useCodeRequest } from '../../../stores/account'
import { completeSignIn } from '../../../stores/guestRuns'
import {
  checkCode,
  forgetCode,
  guestRunDays,
  revokeSession,
  type Verified,
} from '../../../stores/signIn'
import { CodeForm } from './CodeForm'
import { GuestRunChoices } from './GuestRunChoices'
import { SignIn } from './SignIn'

export function SignInCode() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const latest = useCodeRequest()
  // Leaving forgets the request, while this screen is still sliding away.
  const [atOpening] = useState(latest)
  const request = latest ?? atOpening
  // The code was right, but the account is entered only once the guest's runs are decided on.
  const [waiting, setWaiting] = useState<{ verified: Verified; days: string[] }>()
  const isEntering = useRef(false)

  // However the question is left unanswered, the session that the code opened ends with it.
  useEffect(
    () => () => {
      if (waiting && !isEntering.current)
        revokeSession(waiting.verified.refreshToken).catch(() => {})
    },
    [waiting],
  )

  async function enter(verified: Verified, keepGuestData: boolean) {
    isEntering.current = true
    await completeSignIn(verified, keepGuestData).catch((error: unknown) => {
      isEntering.current = false
      throw error
    })
  }

  function leave() {
    // A page that was reloaded here has nothing behind it.
    if (navigation.canGoBack()) navigation.goBack()
    else navigation.reset({ routes: [{ name: 'Welcome' }] })
    forgetCode()
  }

  async function submit(email: string, code: string) {
    const verified = await checkCode(email, code)
    const days = guestRunDays()
    if (!days.length) return completeSignIn(verified, true)
    setWaiting({ verified, days })
    navigation.setOptions({ title: t('signIn.title') })
    // It is spent, and must not be offered after Back or a restart.
    forgetCode()
  }

  if (waiting)
    return (
      // A page of its own, so that it is not left scrolled to the code.
      <Page key="guestRuns">
        <Message picture="keepRuns" title={t('signIn.guestRuns.title')}>
          <GuestRunChoices
            days={waiting.days}
            onAnswer={(keep) => enter(waiting.verified, keep)}
            cancelLabel={t('common.cancel')}
            onCancel={leave}
          />
        </Message>
      </Page>
    )
  if (!request) return <SignIn />
  return (
    <Page>
      <CodeForm
        {...request}
        onCode={(code) => submit(request.email, code)}
        onOtherAddress={leave}
      />
    </Page>
  )
}
