jest.mock('../device/locale', () => ({ deviceLanguage: () => 'en' }))
const { spokenLine } = require('./spokenLine')

test.each([
  [30, '30 seconds'],
  [45, '45 seconds'],
  [60, 'a minute'],
  [90, 'a minute and a half'],
  [150, '2 and a half minutes'],
  [300, '5 minutes'],
])('a first turn of %i seconds is said to last about %s', (lasts, words) => {
  expect(spokenLine({ kind: 'jog', count: 0, lasts }, '')).toBe(
    `A gentle jog now, if you like. It lasts about ${words}.`,
  )
})
