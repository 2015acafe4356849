export const signIn = {
  title: 'Sign in',
  intro: 'We will e-mail you a code. There is no password to remember.',
  email: 'E-mail address',
  emailInvalid: 'That does not look like an e-mail address yet.',
  sendCode: 'Send me a code',
  code: {
    title: 'Check your e-mail',
    body: 'We sent a six-digit code to {{email}}. It works for 10 minutes.',
    label: 'Six-digit code',
    notRecognised: 'Code not recognised',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
  keep: {
    title: 'Bring your runs along?',
    body_one:
      'This phone has {{count}} run made without an account. If you add it, it is backed up as Private.',
    body_other:
      'This phone has {{count}} runs made without an account. If you add them, they are backed up as Private.',
    add: 'Add to my account',
    leave: 'Leave on this phone',
  },
}
