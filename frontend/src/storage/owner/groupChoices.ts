import { z } from 'zod'
import { deviceStorage } from '../disk/openStorage'
import { createOwnerValue } from './owner'
import { createStoredValue } from '../disk/storedValue'

/** Run summary starts at Shared. It stays on this phone, so no other begins to share unasked. */
export const storedSharesNewRuns = createOwnerValue('sharesNewRuns', z.boolean(), () => false)

/** The ids of the challenges whose completion Home has told of. */
export const storedToldCompletions = createOwnerValue(
  'toldCompletions',
  z.array(z.string()),
  () => [],
)

/** The code of an invitation that a guest backed out of. It opens again once they sign in. */
export const storedKeptInvite = createStoredValue(
  deviceStorage,
  'keptInvite',
  z.string().nullable(),
  () => null,
)
