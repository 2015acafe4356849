export const recording = {
  notification: { title: 'Location is on for your run', body: 'It stops when you finish.' },
  lockScreen: {
    channel: 'The run in progress',
    going: 'Your run is going',
    paused: 'Your run is paused',
    justOut: 'Just set off',
    minutesOut_one: '{{count}} minute out',
    minutesOut_other: '{{count}} minutes out',
  },
  reminder: {
    channel: 'Reminders during a run',
    resume: {
      title: 'Moving again?',
      body: 'Your run is paused. Resume it if you would like this part to count.',
    },
    noSignal: {
      title: 'No GPS signal for a while',
      body: 'Distance waits for it, and your run so far is safe. Open sky helps, and so does opening the app.',
    },
    locationOff: {
      title: 'Location is off',
      body: 'Distance waits until you turn it on and open the app. Your run so far is safe.',
    },
    stillOut: {
      title: 'Still out?',
      body: 'Your run is still going. If you are done, finish it, and it will end where you did.',
    },
  },
  hint: {
    pocket: 'You can lock your phone and put it away. GPS uses extra battery until you finish.',
    browser: 'A browser cannot track while the screen is locked, so keep this page open.',
    lowBattery: 'Your battery is low, and GPS uses extra. Your run is kept as you go.',
    indoors:
      'GPS sees little movement. It measures outdoor runs, and not a treadmill. Laps of a small space can be counted at the end.',
    silent:
      'No location has come for a minute, so we have asked for it again. Your run is safe, and a gap on foot counts as a straight line.',
    interrupted:
      'The app was closed for a while, so your run is paused where it stopped. It is safe: resume or finish it.',
    storageFull:
      'This phone is full. The run carries on, but free some space so that it can be kept.',
    runIsSafe: 'Your run so far is safe.',
    sample: 'This is a sample run on a made-up route, sped up.',
  },
  notCounting: {
    poorSignal:
      'Distance waits for a clearer signal, and then a gap on foot counts as a straight line. Your time goes on. Open sky helps.',
    ride: 'Distance waits until you are on foot again. If this is no ride, you can count it when you finish.',
  },
  length: {
    km_one: '{{count}} metre',
    km_other: '{{count}} metres',
    mi_one: '{{count}} yard',
    mi_other: '{{count}} yards',
  },
  tooShort: {
    title: 'That was a short one',
    body: 'A run needs one minute and {{least}} to be saved, and this was {{distance}} in {{time}}. Nothing is wrong: start again whenever you like.',
  },
  noDistance: {
    title: 'Your time still mattered',
    body: 'GPS measured under {{least}} on foot, so there is no route to save.',
  },
  missedDistance:
    'The signal was too weak for part of this, so some distance may not have been counted.',
  abandoned:
    'This run was left going for six hours, so we turned location off and ended it where you last moved.',
  wentSilent:
    'No location came for some minutes, so part of the route may be dashed or not counted. Power saving can cause this.',
}
