import { readInviteCode } from '../groups/inviteCode'
import { readTypedNumber } from './typedNumber'
import { readWeightKg, weightIn } from './weight'

test('a weight reopens as it was typed', () => {
  expect(weightIn('kg', readWeightKg('70,5', 'kg'))).toBe(70.5)
  expect(weightIn('lb', readWeightKg('135', 'lb'))).toBe(135)
  expect(readWeightKg(' 70 KG ', 'lb')).toBe(70)
  expect([readWeightKg(' ', 'kg'), readWeightKg('heavy', 'kg')]).toEqual([null, NaN])
})

test('a number that could be read two ways is not guessed at', () => {
  expect(
    ['1000', '2,5', '.5', '0.125', '1,000', '1.000', '1e3', '-1', ''].map((text) =>
      readTypedNumber(text),
    ),
  ).toEqual([1000, 2.5, 0.5, 0.125, NaN, NaN, NaN, NaN, NaN])
})

test("three decimals are read with the reader's own decimal mark", () => {
  const typed = ['42.195', '42,195', '2.500', '2,500']
  expect(typed.map((text) => readTypedNumber(text, '.'))).toEqual([42.195, NaN, NaN, NaN])
  expect(typed.map((text) => readTypedNumber(text, ','))).toEqual([NaN, 42.195, NaN, NaN])
})

test.each([
  'abcd-2345',
  ' ABCD 2345\n',
  'abcd–2345',
  'relaxedrunning://join/abcd2345',
  'https://example.org/join?code=abcd2345&from=page',
  'Join us: https://example.org/join/ABCD2345?x=1',
])('%j is the code ABCD2345', (typed) => {
  expect(readInviteCode(typed)).toBe('ABCD2345')
})
