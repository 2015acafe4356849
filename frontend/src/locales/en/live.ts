export const live = {
  title: 'Your run',
  paused: 'Paused',
  pause: 'Pause',
  resume: 'Resume',
  finish: 'Finish',
  holdToFinish: 'Hold to finish',
  confirmFinish: {
    title: 'Finish this run?',
    body: 'Holding the button finishes a run, so that a pocket cannot. You can also finish here.',
    cancel: 'Carry on',
  },
  timeOnly: 'Show only time',
  showAll: 'Show all figures',
  signal: { good: 'GPS is with you', weak: 'Weak signal', searching: 'Searching for signal' },
  routeSoFar: 'Your route so far',
  routeComing: 'Your route will appear here.',
  notice: { title: 'Your run is going', body: 'Location stays on until you finish.' },
  reminder: {
    channel: 'Reminder to resume',
    title: 'Moving again?',
    body: 'Your run is paused. Resume it if you would like this part to count.',
  },
  hint: {
    pocket: 'You can lock your phone and put it away. When you are done, hold the finish button.',
    browser: 'A browser cannot track while the screen is locked, so keep this page open.',
    battery: 'GPS uses extra battery until you finish.',
    lowBattery: 'Your battery is low, and GPS uses extra. Your run is kept as you go.',
    indoors: 'This app measures outdoor runs by GPS, so a treadmill shows no distance.',
    silent:
      'No location has come for a minute, so we have asked for it again. Your run so far is safe.',
    interrupted:
      'The app was closed for a while, so your run is paused where it stopped. It is safe: resume or finish it.',
    storageFull:
      'This phone is full. The run carries on, but free some space so that it can be kept.',
    runIsSafe: 'Your run so far is safe.',
    sample: 'This is a sample run on a made-up route, sped up.',
  },
  sampleNote: 'Sample run, on a made-up route.',
}
