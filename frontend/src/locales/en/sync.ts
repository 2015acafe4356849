export const sync = {
  restore: {
    started: 'Fetching your runs…',
    progress_one: 'Fetching your runs. {{count}} is here so far.',
    progress_other: 'Fetching your runs. {{count}} are here so far.',
    unreachable:
      'The server could not be reached, so some of your runs and badges may not be here yet. You can still go out.',
    full: 'This phone has no room for all your runs. They are safe in your account. Free some space to fetch the rest.',
  },
  notice: {
    refused: 'The server would not take a run. It is safe on this phone, but is not backed up.',
    noteConflict: 'A note was changed on two phones. Both texts are kept: open the run to choose.',
    unreachable: 'The server could not be reached. The runs on this phone are safe.',
    full: 'This phone has no room for the latest changes. Free some space and try again.',
  },
  note: {
    body: 'This note was changed on two phones. The other version says:',
    use: 'Use this version',
    discard: 'Discard this version',
  },
}
