export const onboarding = {
  progress: 'Step {{step}} of {{steps}}',
  startingPoint: {
    title: 'Where are you starting from?',
    body: 'Choose one to see a first run that suits it. Your answer stays on this phone.',
    new: { title: 'New to running', body: 'Or it has been so long that it feels new.' },
    returning: { title: 'Coming back', body: 'After a break, an injury or a long winter.' },
    calmer: {
      title: 'Looking for something calmer',
      body: 'You already run, and would like less noise.',
    },
  },
  firstOuting: {
    new: {
      title: 'A first time out',
      body: 'About 20 minutes, two or three times a week, is plenty.',
      steps: [
        'Walk for a few minutes.',
        'Jog a few steps, if you like.',
        'Turn for home while it feels good.',
        'See your route on a map.',
      ],
    },
    returning: {
      title: 'An easy way back',
      body: 'Walking is enough, for as many weeks as you like.',
      steps: [
        'Set off at an easy walk.',
        'Rest whenever you like.',
        'Turn for home sooner than you could.',
        'See your route on a map.',
      ],
    },
    calmer: {
      title: 'A quieter run',
      body: 'Nothing speaks unless you ask it to.',
      steps: [
        'Walk a little, and look around.',
        'Jog by feel, with no pace to hold.',
        'Turn for home when you like.',
        'See your route on a map.',
      ],
    },
    withCues: 'With cues',
    cuesHint: 'A voice says when: {{turns}}.',
    walkingHint: 'A voice keeps you company, and never asks for a jog.',
    silentHint: 'No voice and no buzzing. You can change this on Home.',
  },
  about: { title: 'A little about you', body: 'You can change any of this later.' },
  ready: {
    title: 'Getting ready',
    promise: 'Your location is used only during a run that you start, and stops when you finish.',
    battery: 'GPS uses extra battery while a run is going, so set off with some charge.',
    optional: 'Each of these can wait.',
  },
}
