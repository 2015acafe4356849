export const thoughts = {
  title: 'For the first weeks',
  screen: 'First weeks',
  onProfile: 'Short thoughts, to read again',
  intro: 'Home offers one of these after each of your first runs. Take what is useful.',
  dismiss: 'Put this away',
  safety: 'If anything hurts or feels wrong, stop and ask a health professional.',
  easingIn: {
    new: {
      title: 'Your first time out',
      body: 'Head outdoors and begin with a walk. Jog only while you could still talk.',
    },
    returning: {
      title: 'Easing back in',
      body: 'Begin with a walk, and keep it short. Walking all the way is plenty.',
    },
    calmer: {
      title: 'Just you and the route',
      body: 'Begin with a walk, and go by feel. There is nothing here to keep up with.',
    },
  },
  soreLegs: {
    title: 'You may feel it tomorrow',
    body: 'Many people feel stiff a day or two after a first run, or the first in a while. Take the stairs gently, and go again when you feel like it.',
  },
  easyPace: {
    title: 'Gentler than feels natural',
    body: 'Nearly everyone sets off in a hurry. Try a jog so easy that it feels a little silly, with breath to spare for a chat.',
  },
  restDays: {
    title: 'Rest days are part of it',
    body: 'A day off between runs takes nothing away. Enjoy it, and the path will be there afterwards.',
  },
  walking: {
    title: 'Walking is not a step back',
    body: 'Plenty of people who have run for years still walk the hills, or whenever the view is good. It all goes on your map.',
  },
  beingSeen: {
    title: 'Being seen in the dark',
    body: 'Around dawn or dusk, wear something bright or carry a small light. Choose lit paths, and leave one ear free.',
  },
  heavyDays: {
    title: 'Some days feel heavy',
    body: 'Sleep, weather and the day you had all come along. It says nothing about you, and turning back early still counts.',
  },
  shoes: {
    title: 'You have what you need',
    body: 'Comfortable shoes and a layer that you can take off will do. People who pass you are mostly thinking about their dinner.',
  },
  yourOwnWay: {
    title: 'It can stay just like this',
    body: 'A run does not have to grow. The same small loop, whenever it suits you, is a fine way to run for years.',
  },
}
