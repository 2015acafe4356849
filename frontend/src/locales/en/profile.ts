export const profile = {
  name: {
    label: 'Display name',
    hint: 'Seen only by groups that you join.',
    invisible: 'Use at least one character that can be seen.',
  },
  unsaved: 'What you typed is not saved yet.',
  units: 'Distance in',
  weight: {
    label: 'Weight (optional)',
    unit: 'Weight in',
    hint: 'Only used to estimate calories. Nobody else sees it.',
    invalid: 'Enter a number from {{min}} to {{max}} {{unit}}, or leave it empty.',
  },
  message: {
    title: 'Daily message',
    on: 'On',
    off: 'Off',
    time: 'Time',
    browser: 'The notification comes on your phone. Here, the message is on Home.',
  },
  permissions: 'Permissions',
  account: {
    title: 'Account',
    guest: 'Your runs are on this phone only. Sign in to back them up and to join groups.',
    signedInAs: 'Signed in as {{email}}',
    leaving: 'You will be signed out once your run is saved or discarded.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: 'Your runs will be here when you sign in again.',
    waiting:
      'Some changes have not reached the server yet. They stay on this phone, and go when you sign in again.',
  },
  deletion: {
    action: 'Delete my data',
    title: 'Delete all your data?',
    body: 'Your account, runs, badges and memberships, and the groups you created, will be erased within 30 days. This cannot be undone.',
    guestBody:
      'Your runs, badges and profile will be erased from this phone. This cannot be undone.',
    confirm: 'Delete everything',
    offline: 'Deleting needs the server, which could not be reached. Nothing has been deleted.',
  },
}
