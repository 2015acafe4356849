import { currentPhone, listen } from '../testing/phone'

const phone = currentPhone()

export const getNetworkStateAsync = async () => ({ isConnected: phone.online })
export const addNetworkStateListener = (listener) => listen(phone.process.network, listener)
