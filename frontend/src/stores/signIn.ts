export { checkCode, forgetCode, isAwaitingCode, sendCode } from '../services/account/account'
export { eraseFormerAccount } from '../services/account/formerAccounts'
export { guestRunDays } from '../services/account/guestData'
export { revokeSession, type SignIn } from '../services/api/authService'
