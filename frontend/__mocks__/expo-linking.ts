import { currentPhone, listen } from '../testing/phone'

const phone = currentPhone()

export const createURL = (path) => `relaxedrunning://${path.replace(/^\//, '')}`

// The last link is kept for the life of the process, which on Android outlasts a swipe-away.
phone.process.lastLink = phone.launchUrl
export const getLinkingURL = () => phone.process.lastLink
export const clearInitialURL = () => void (phone.process.lastLink = null)

export const addEventListener = (_event, listener) => listen(phone.process.links, listener)
