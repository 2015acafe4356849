import { GPX_PROBLEMS } from '@relaxed/core/gpx/gpxError'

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
    tooShort: {
      title: 'That was a short one',
      body: 'A run needs one minute and 50 metres to be saved. Nothing is wrong: start again whenever you like.',
    },
    noDistance: {
      title: 'Your time still mattered',
      body: 'GPS saw under 50 metres, so there is no route to save. That happens indoors and on a treadmill: this app measures outdoor runs.',
    },
    abandoned:
      'This run was left going for six hours, so we turned location off and ended it where you last moved.',
    wentSilent:
      'No location came for some minutes, so part of the route may be dashed or absent. Power saving can cause this.',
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
  trim: {
    keepAll: 'Keep it whole',
    title: 'Trim the end',
    hint: 'For when the run went on after you had stopped.',
    body: 'Slide back to where you really finished.',
    slider: 'Where the run ends',
    action: 'Trim',
    confirm: {
      title: 'Trim this run?',
      body: 'It will be {{distance}} in {{time}}, and steps will show a dash. Once saved, the rest cannot be brought back.',
    },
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
  gpx: {
    import: 'Import from a GPX file',
    added_one: '{{count}} run added, as Private.',
    added_other: '{{count}} runs added, as Private.',
    alreadySaved_one: '{{count}} run was already here.',
    alreadySaved_other: '{{count}} runs were already here.',
    skippedPoints_one: '{{count}} point had no time or position and was left out.',
    skippedPoints_other: '{{count}} points had no time or position and were left out.',
    shortRuns_one: '{{count}} track was too short to save.',
    shortRuns_other: '{{count}} tracks were too short to save.',
    problem: GPX_PROBLEMS,
  },
}
