import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export const createURL = (path) => `relaxedrunning://${path.replace(/^\//, '')}`
export const getLinkingURL = () => phone.launchUrl
export const addEventListener = () => ({ remove() {} })
