export const badges = {
  intro: 'Badges are for showing up. Once yours, they stay yours.',
  earned: 'Earned',
  celebrate: 'A new badge',
  thanks: 'Lovely',
  title: {
    firstRun: 'First run',
    threeInAWeek: 'Three in a week',
    fourWeeks: 'Four weeks in a row',
    fiftyKm: 'Fifty kilometres',
  },
  progress: {
    firstRun: '{{done}}/{{of}} run',
    weeklyRuns: '{{done}}/{{of}} runs this week',
    weekStreak: '{{done}}/{{of}} weeks',
    totalKm: '{{done}}/{{of}} {{unit}} in all',
  },
}
