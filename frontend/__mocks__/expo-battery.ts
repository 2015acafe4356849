import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export const getBatteryLevelAsync = async () => phone.battery
