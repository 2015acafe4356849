export const onboarding = {
  progress: 'Step {{step}} of {{steps}}',
  startingPoint: {
    title: 'Where are you starting from?',
    body: 'This only changes a few words, and stays on your phone. It is fine to skip it.',
    new: { title: 'New to running', body: 'Or it has been so long that it feels new.' },
    returning: { title: 'Coming back', body: 'After a break, an injury or a long winter.' },
    calmer: {
      title: 'Looking for something calmer',
      body: 'You already run, and would like less noise.',
    },
  },
  about: { title: 'A little about you', body: 'You can change any of this later.' },
  ready: {
    title: 'Getting ready',
    promise: 'Your location is used only during a run that you start, and stops when you finish.',
    battery: 'GPS uses extra battery while a run is going, so set off with some charge.',
    optional: 'Each of these can wait.',
  },
}
