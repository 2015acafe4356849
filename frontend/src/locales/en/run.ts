export const run = {
  figures: {
    time: 'Time',
    distance: 'Distance',
    currentPace: 'Current pace',
    averagePace: 'Average pace',
    calories: 'Calories (estimate)',
    steps: 'Steps',
    none: 'not available',
  },
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  describe: 'Map of your route: {{distance}} in {{time}}.',
  map: {
    title: 'Your route',
    open: 'Opens the map full screen',
    empty: 'No route to draw',
    north: 'N',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    fit: 'Show the whole route',
    unavailable: 'The route is backed up, and will show when you are online.',
  },
  summary: {
    title: 'Run summary',
    first: 'You showed up. That is the whole idea.',
    warm: {
      a: 'Look where your feet took you.',
      b: 'That was time well spent.',
      c: 'One more line on your own map.',
    },
    discard: 'Discard',
    confirmDiscard: {
      title: 'Discard this run?',
      body: 'Its route will be erased, and cannot be brought back.',
    },
  },
  note: { label: 'Note (optional)', placeholder: 'How did it feel?' },
  visibility: {
    label: 'Who can see it',
    private: 'Private',
    groups: 'Shared to my groups',
    privateHint: 'Private means only you. Nobody else sees the route, the note or the figures.',
    groupsHint:
      'Your groups see your name, the day, your note and this much of the route. It adds to their shared totals.',
    guestHint:
      'You have no account, so nobody sees it. Runs added to an account later start as Private.',
    preview: 'The route as others see it, with its start and finish hidden',
    allHidden: 'This route stays private, and the run still counts.',
    stillShared: 'Your groups can still see this run until the change reaches the server.',
  },
  detail: {
    title: 'Run',
    saveChanges: 'Save changes',
    export: 'Export as GPX',
    exportHint: 'Your own copy, with the whole route.',
    delete: 'Delete run',
    confirmDelete: {
      title: 'Delete this run?',
      body: 'It will be erased with its route, here and in your backup. Your badges stay.',
      confirm: 'Delete',
    },
  },
  graph: {
    title: 'Pace along the way',
    describe: 'Graph of pace over {{time}}, between {{from}} and {{to}} per {{unit}}.',
    pace: 'min /{{unit}}',
    time: 'minutes',
  },
  share: {
    noRoute:
      'This whole route is near where your runs start or finish, so the picture leaves it out.',
    title: 'Share as an image',
    hint: 'The route is hidden near where your runs start and finish, so the picture does not show where you live.',
    action: 'Share image',
    describe: 'Picture of your run on {{day}}: {{distance}} in {{time}}.',
  },
  history: {
    empty: 'No runs yet.',
    emptyHint: 'Each one you save will wait here with its map.',
    waiting: 'Not backed up yet',
    refused: 'Not backed up',
    refusedToast:
      'The server would not take a run. It is safe on this phone, but is not backed up.',
    stillShared: 'Your groups can still see a run you deleted, until that reaches the server.',
  },
}
