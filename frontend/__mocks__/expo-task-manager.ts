import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export const defineTask = (name, task) => void phone.process.tasks.set(name, task)
