import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export default { expoConfig: { extra: phone.settings } }
