import { currentPhone, listen } from '../testing/phone'

const phone = currentPhone()

export const createURL = (path) => `relaxedrunning://${path.replace(/^\//, '')}`
export const getLinkingURL = () => phone.launchUrl
export const addEventListener = (_event, listener) => listen(phone.process.links, listener)
