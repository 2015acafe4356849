import * as account from '../services/account/account'
import * as formerAccounts from '../services/account/formerAccounts'
import * as guestData from '../services/account/guestData'
import * as authService from '../services/api/authService'
import { forPhone } from './owner'

export type { Verified } from '../services/api/authService'

export const sendCode = forPhone(account.sendCode)
export const isAwaitingCode = forPhone(account.isAwaitingCode)
export const forgetCode = forPhone(account.forgetCode)
export const checkCode = forPhone(account.checkCode)
export const revokeSession = forPhone(authService.revokeSession)
export const guestRunDays = forPhone(guestData.guestRunDays)
export const eraseFormerAccount = forPhone(formerAccounts.eraseFormerAccount)
