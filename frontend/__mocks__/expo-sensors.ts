import { currentPhone, listen, permissionOf, promptFor } from '../testing/phone'

const phone = currentPhone()

export const Pedometer = {
  isAvailableAsync: async () => phone.hasPedometer,
  getPermissionsAsync: async () => permissionOf(phone, 'motion'),
  async requestPermissionsAsync() {
    promptFor(phone, 'motion')
    return permissionOf(phone, 'motion')
  },
  async getStepCountAsync(start, end) {
    if (start > end) throw new Error('The start date must precede the end date')
    if (phone.os === 'android')
      throw new Error('Getting step count for date range is not supported on Android yet')
    // Core Motion puts up its own prompt.
    promptFor(phone, 'motion')
    return { steps: phone.stepTimes.filter((t) => t > start && t <= end).length }
  },
  watchStepCount(listener) {
    let baseline
    const report = (total) => listener({ steps: total - (baseline ??= total - 1) })
    // The sensor reports its total as soon as it is registered.
    void Promise.resolve().then(
      () => phone.process.steps.has(report) && report(phone.stepTimes.length),
    )
    return listen(phone.process.steps, report)
  },
}
