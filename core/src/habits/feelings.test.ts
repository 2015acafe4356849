import fc from 'fast-check'
import { hasFeeling, toggleFeeling } from './feelings'

test('words go in after what was typed, and come out again', () => {
  const both = toggleFeeling(toggleFeeling('Windy by the river', 'Tough'), 'Proud')
  expect(both).toBe('Windy by the river\nTough. Proud.')
  expect(toggleFeeling(both, 'Tough')).toBe('Windy by the river\nProud.')
  expect(hasFeeling('Not Easy. Easy does it.', 'Easy')).toBe(false)
})

test('ticking and unticking a word gives back any note', () => {
  const notes = fc.string({ unit: fc.constantFrom('a', ' ', '.', '!', '\n', '🏃', '3.5', '¿') })
  fc.assert(
    fc.property(notes, (note) => {
      const ticked = toggleFeeling(note, 'En paz')
      expect(hasFeeling(ticked, 'En paz')).toBe(true)
      expect(toggleFeeling(ticked, 'En paz')).toBe(note.trimEnd())
    }),
    { seed: 1 },
  )
})
