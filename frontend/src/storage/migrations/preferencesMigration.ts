import { z } from 'zod'
import type { Migration } from './migrate'

/** "Show only time" on Live run became quiet figures, which hold everywhere. */
export const timeOnlyToQuietFigures: Migration = {
  to: 2,
  run(storage) {
    if (storage.read('timeOnly', z.boolean())) storage.write('quietFigures', true)
    storage.remove('timeOnly')
  },
}
