import { FILE_PROBLEMS } from '../../files/fileError'

export const files = {
  import: 'Import runs',
  importing: 'Importing runs…',
  seeReport: 'See what was imported',
  choose: 'Choose files',
  chooseMore: 'Choose more files',
  intro: {
    title: 'Bring your runs with you',
    body: 'Runs and walks come in as Private. Rides and other sports are left out.',
    wait: 'You can import once the runs in your account are on this phone, so that none is added twice.',
  },
  sources: {
    archive: {
      title: 'Everything from another app',
      body: 'Ask Strava, Garmin, Runkeeper, Apple Health or Google Takeout for an export of your data, and choose its zip as it is. This app’s own zip works too.',
    },
    single: {
      title: 'A few runs',
      body: 'GPX, TCX, FIT, KML or KMZ files, as many at once as you like.',
    },
  },
  working: {
    title: 'Your runs are on their way',
    body: 'A large export can take a while, so keep the app open. Runs that are added stay, even if you cancel.',
  },
  report: {
    added_one: '{{count}} run added, as Private.',
    added_other: '{{count}} runs added, as Private.',
    noneAdded: 'No runs were added.',
    cancelled: 'You stopped the import. Choose the same files again to carry on.',
    storageFull:
      'The phone is full, so the import stopped. Your runs are safe. Free some space, then choose the same files again to carry on.',
    badges_one: 'This earned you a badge: {{titles}}.',
    badges_other: 'This earned you these badges: {{titles}}.',
    alreadyHere_one: '{{count}} was already here',
    alreadyHere_other: '{{count}} were already here',
    skippedPoints_one: '{{count}} point had no time or position',
    skippedPoints_other: '{{count}} points had no time or position',
    why: {
      alreadyHere: 'Each run is kept once.',
      skippedPoints: 'The rest of each route was added.',
    },
    notAdded_one: '{{count}} could not be added',
    notAdded_other: '{{count}} could not be added',
    more_one: 'and {{count}} more',
    more_other: 'and {{count}} more',
  },
  leftOut: {
    title: 'Left out',
    inPart: 'Added in part',
    reason: {
      otherSport: 'Marked as another sport.',
      ride: 'It looks like a ride, by its speed.',
      rest: 'It looks like time spent on one spot.',
      noRoute: 'It has no route, as on a treadmill.',
    },
    part: {
      ride: 'Left out: {{time}} that looked like a ride.',
      rest: 'Left out: {{time}} at rest.',
    },
    add: 'Add anyway',
    addWhole: 'Bring it in whole',
    added: 'Added, as Private.',
    addedWhole: 'It is now here whole.',
    alreadyHere: 'It was already here.',
    showMore: 'Show more',
  },
  problem: FILE_PROBLEMS,
  download: {
    action: 'Download my data',
    working: 'Packing your runs, profile and badges…',
    cancel: 'Stop the download',
    incomplete:
      'Your account may hold runs or routes that this phone does not, and they could not be fetched. Check your connection and try again.',
    phoneOnly: 'Download only what is on this phone',
  },
}
