import { currentPhone } from '../testing/phone'

const { process } = currentPhone()

export const preventAutoHideAsync = async () => true
export const hideAsync = async () => void (process.splashShowing = false)
