export const welcome = {
  title: 'Run at your own pace',
  promise: 'One tap to start and a map at the end, with no rankings and no target to keep up with.',
  asGuest: 'Run without an account',
  asGuestHint:
    'Your runs stay on this phone, and in its own backup if it makes one. You can sign in later.',
  invited: 'Sign in, and the invitation will be waiting.',
  expired: 'You have been signed out. Your runs are safe: sign in to see them again.',
  deleted:
    'Your data has been removed from this phone, and the server will erase it within 30 days.',
  kept: {
    body: 'An account that is signed out has runs or changes on this phone that may not be backed up. Sign in to it again, and they will be.',
    erase: 'Erase from this phone',
    eraseTitle: 'Erase what was left here?',
    eraseBody:
      'The account and what it has backed up stay as they are. Runs and changes that are only on this phone will be gone for good.',
  },
  newerApp: {
    title: 'This needs a newer app',
    body: 'Your runs were saved by a newer version of the app. They are safe and untouched. Update the app to open them.',
  },
}
