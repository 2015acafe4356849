import { AT_THE_END } from '@relaxed/core/recording/leftOut/parts'
import { z } from 'zod'
import type { Migration } from './migrate'

const draftSchema = z.looseObject({ keepWhole: z.boolean().optional() })

/** "Keep it whole" on a waiting summary became counting the ride or rest that the run ends in. */
export const keepWholeToCounted: Migration = {
  to: 3,
  run(storage) {
    const { keepWhole, ...draft } = storage.read('draft', draftSchema) ?? {}
    if (keepWhole) storage.write('draft', { ...draft, countedAt: [AT_THE_END] })
  },
}
