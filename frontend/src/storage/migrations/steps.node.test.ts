import { valuesInMemory } from '../disk/jsonStore'
import { migrate } from './migrate'
import { MIGRATIONS } from './steps'

test.each([
  ['true', 'true'],
  ['false', undefined],
])('“Show only time” stored as %s becomes quiet figures', (timeOnly, quietFigures) => {
  const values = new Map(Object.entries({ format: '1', timeOnly }))
  migrate(valuesInMemory(values), MIGRATIONS.device)
  expect([values.get('quietFigures'), values.has('timeOnly')]).toEqual([quietFigures, false])
})
