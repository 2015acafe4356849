export const sync = {
  restore: {
    started: 'Fetching your runs…',
    progress_one: 'Fetching your runs. {{count}} is here so far.',
    progress_other: 'Fetching your runs. {{count}} are here so far.',
    unreachable:
      'The server could not be reached, so some of your runs and badges may not be here yet. You can still go out.',
    full: 'This phone has no room for all your runs. They are safe in your account. Free some space to fetch the rest.',
    failed:
      'Something went wrong in the app while it fetched your runs. They are safe in your account.',
  },
  notice: {
    refused: 'The server would not take a run. It is safe on this phone, but is not backed up.',
    accountFull:
      'Your account has no room for more runs. They are safe on this phone, but are not backed up.',
    noteConflict:
      'A note was changed on two phones. Both versions are kept: open the run to choose.',
    alreadyInAccount: 'Your account already had some of those runs, so they were not added twice.',
    failed:
      'Something went wrong in the app, so the backup did not finish. The runs on this phone are safe.',
    unreachable: 'The server could not be reached. The runs on this phone are safe.',
    full: 'This phone has no room for the latest changes. Free some space and try again.',
  },
  note: {
    body: 'This note was changed on two phones. The other version says:',
    use: 'Use this version',
    discard: 'Discard this version',
    keptAtSignOut:
      'Everything was backed up. A note was changed on two phones, and its other version waits on this one: sign in again to choose.',
  },
  clearedNote: {
    body: 'This note was changed on one phone and cleared on another.',
    use: 'Clear the note',
    discard: 'Keep the note',
  },
  backup: {
    run: 'Not backed up yet.',
    changes: 'Your latest change is not backed up yet.',
    waiting: 'It is safe on this phone, and will be sent when the server can be reached.',
    refused: 'The server would not take it. It is safe on this phone.',
    accountFull:
      'Your account is full. It is safe on this phone, and deleting older runs makes room for it.',
    noRoute: 'Its route is not on this phone. Open the app on a phone that has it.',
  },
}
