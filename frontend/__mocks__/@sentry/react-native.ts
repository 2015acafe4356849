import { currentPhone } from '../../testing/phone'

const phone = currentPhone()

export const init = (options) => void (phone.crashOptions = options)
export const captureException = (error) => void (phone.crashes ??= []).push(error)
