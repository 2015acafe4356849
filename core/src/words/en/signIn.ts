export const signIn = {
  title: 'Sign in',
  intro: 'We will e-mail you a code. There is no password to remember.',
  email: 'E-mail address',
  emailInvalid: 'That does not look like an e-mail address yet.',
  sendCode: 'Send me a code',
  haveCode: 'I already have a code',
  mailFailed:
    'The server could not send the e-mail. Your connection is fine: check the address, and try again shortly.',
  code: {
    title: 'Check your e-mail',
    body: 'We sent a six-digit code to {{email}}. It works for 10 minutes.',
    bodyUnsent: 'If a code has reached {{email}} in the last 10 minutes, enter it here.',
    label: 'Six-digit code',
    incomplete: 'Enter all six digits of the code.',
    notRecognised: 'Code not recognised',
    spent: 'That code has expired, been used or had too many tries. Ask for a new one.',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    otherAddress: 'Use another address',
  },
  guestRuns: {
    title: 'Bring your runs along?',
    body_one:
      'This phone has {{count}} run made without an account. If you add it, it is backed up as Private.',
    body_other:
      'This phone has {{count}} runs made without an account. If you add them, they are backed up as Private.',
    range: 'From {{first}} to {{last}}',
    add: 'Add to my account',
    later: 'Not now',
    erase: 'Erase from this phone',
    eraseTitle_one: 'Erase {{count}} run?',
    eraseTitle_other: 'Erase {{count}} runs?',
    eraseBody:
      'Everything made here without an account will be erased, and there is no other copy. This cannot be undone.',
    eraseConfirm: 'Erase',
    noRoom: 'There was no room to add them all. Your runs are safe: free some space and try again.',
    left_one: 'This phone still has {{count}} run made without an account.',
    left_other: 'This phone still has {{count}} runs made without an account.',
    decide: 'Add or erase',
  },
}
