import { z } from 'zod'
import { createOwnerValue } from './owner'

/** A guest's runs that have yet to be compared with the account's. Until then they are not sent. */
export const storedJoiningRunIds = createOwnerValue('joiningRuns', z.array(z.string()), () => [])
