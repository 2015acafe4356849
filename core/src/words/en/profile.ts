export const profile = {
  name: {
    label: 'Display name',
    hint: 'Optional. Seen only by groups that you join.',
    invisible: 'Use at least one character that can be seen.',
  },
  unsaved: 'What you typed is not saved yet.',
  units: 'Distance in',
  weight: {
    label: 'Weight (optional)',
    unit: 'Weight in',
    hint: 'Only used to estimate calories. Your groups never see it.',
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
    guest:
      'Your runs are on this phone, and in its own backup if it makes one. Sign in to keep them in an account and to join groups.',
    signedInAs: 'Signed in as {{email}}',
  },
  ending: {
    now: 'Sending your last changes, then signing out.',
    signOut: 'You will be signed out once your run is saved or discarded.',
    expired:
      'You will need to sign in again after this run. It is safe, and can be saved as usual.',
    deleted:
      'Your account has been deleted. If you save this run, it stays on this phone, without an account.',
  },
  news: {
    deletedRunKept:
      'Your account has been deleted. What you saved since is on this phone only, without an account.',
    guestDeleted: 'Your data has been erased from this phone.',
    notDeleted: 'The request to delete your data did not go through. Nothing has been deleted.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    holds: 'Privacy policy and contact',
    privacy: 'Privacy policy',
    operator: 'Run by {{operator}}',
    write: 'Write to {{address}}',
    noContact: 'The contact address comes from the server.',
    cannotOpen: 'No app on this phone could open {{address}}',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: 'Runs that are backed up leave this phone, and come back when you sign in. Anything that cannot be sent now stays here until then.',
  },
  deletion: {
    action: 'Delete my data',
    title: 'Delete all your data?',
    body: 'Your account, runs, badges and memberships, and the groups you created, will be erased within 30 days. This cannot be undone.',
    guestBody:
      'Your runs, badges and profile will be erased from this phone. This cannot be undone.',
    confirm: 'Delete everything',
    downloading: 'Let the download finish, or cancel it, before deleting.',
    unconfirmed:
      'No answer came, so we do not know yet whether your data was deleted. The app will find out as soon as it reaches the server, and keeps any run that you save meanwhile.',
    offline: 'Deleting needs the server, which could not be reached. Nothing has been deleted.',
  },
}
