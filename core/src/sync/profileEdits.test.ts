import fc from 'fast-check'
import { dateEdits, laterEdits, withEdits } from './profileEdits'
import { displayNameSchema } from '../schemas/profile'

const take = (profile, edits) => withEdits(profile, laterEdits(edits, profile.editedAt))

const changes = fc.record(
  {
    displayName: fc.constantFrom('A', 'B', null),
    units: fc.constantFrom('km', 'mi'),
    weightKg: fc.constantFrom(60, 70, null),
  },
  { requiredKeys: [] },
)

test('edits give the profile that their maker saw, in any order, repeated, and by any clock', () => {
  const history = fc.array(fc.tuple(changes, fc.nat(5)), { maxLength: 8 })
  fc.assert(
    fc.property(history, fc.infiniteStream(fc.nat()), (steps, order) => {
      let seen = { editedAt: {} }
      const edits = steps.map(([change, clock]) => {
        const dated = dateEdits(change, seen.editedAt, clock)
        seen = withEdits(seen, dated)
        return dated
      })
      const shuffled = [...edits, ...edits]
        .map((edit) => [order.next().value, edit])
        .sort(([a], [b]) => a - b)
      expect(shuffled.map(([, edit]) => edit).reduce(take, { editedAt: {} })).toEqual(seen)
    }),
    { seed: 1 },
  )
})

test('a name needs something that can be seen', () => {
  const isName = (text) => displayNameSchema.safeParse(text).success
  const blanks = [
    '\u200b',
    '\u3164\u3164',
    '\u2800',
    '\u202e',
    '\u00ad \u2060',
    '\ufe0f',
    '\0',
    '\u0301',
  ]
  expect(blanks.filter(isName)).toEqual([])
  const names = ['李', 'Jose\u0301', '🏃\u200d♀\ufe0f', 'می\u200cنا', '_']
  expect(names.filter(isName)).toEqual(names)
})
