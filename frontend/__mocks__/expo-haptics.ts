import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export const ImpactFeedbackStyle = { Medium: 'medium' }
export const NotificationFeedbackType = { Success: 'success' }

export const impactAsync = async (style) => void phone.haptics.push(style)
export const notificationAsync = impactAsync
