import { updateOnboarding } from '../../../stores/profile'
import { toastIfNotStored } from '../../../stores/toastIfNotStored'

export const saveProgress = toastIfNotStored(updateOnboarding)
