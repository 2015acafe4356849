export const welcome = {
  title: 'Run at your own pace',
  promise: 'One tap to start and a map at the end, with no rankings and no target to keep up with.',
  asGuest: 'Run without an account',
  asGuestHint: 'Your runs stay on this phone. You can sign in later.',
  invited: 'Sign in, and your group invitation will be waiting.',
  expired: 'You have been signed out. Your runs are safe: sign in to see them again.',
  deleted:
    'Your data has been removed from this phone, and the server will erase it within 30 days.',
}
