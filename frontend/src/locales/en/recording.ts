export const recording = {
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
}
