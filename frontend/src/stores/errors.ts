export { DeletionUnconfirmed } from '../services/account/deleteAccount'
export { ApiError, failedWith } from '../services/api/client'
