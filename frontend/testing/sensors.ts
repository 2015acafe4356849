// What the system does with GPS and steps before the app hears of them.
import { planeAround } from '@relaxed/core/route/plane'
import { PARK } from '@relaxed/core/testing/routes'
import { currentPhone } from './phone'

/** Calls the location task as the system would. With the task unregistered, the data is lost. */
export async function callTask(data) {
  const phone = currentPhone()
  if (!phone.locationTask?.delivering) return
  const task = phone.process.tasks.get(phone.locationTask.name)
  // An event for a task that is not defined unregisters it.
  if (!task) phone.locationTask = null
  task?.({ data, error: data ? null : { message: 'kCLErrorDomain' } }).catch(console.error)
  // The system does not wait for one event to end before the next, but quick work gets done.
  for (let turn = 0; turn < 20; turn++) await null
}

export async function sendDeferredFixes() {
  const phone = currentPhone()
  const locations = phone.process.deferredFixes.splice(0)
  if (!locations.length) return
  phone.process.lastSentAt = locations.at(-1).timestamp
  if (phone.os === 'android') phone.jobsScheduled++
  if (phone.os === 'android' && phone.jobsHeld) phone.queuedJobs.push({ locations })
  else await callTask({ locations })
}

/** Android gets round to the jobs that it held back. */
export async function runQueuedJobs() {
  const phone = currentPhone()
  phone.jobsHeld = false
  await Promise.all(phone.queuedJobs.splice(0).map(callTask))
}

async function reportFix(location) {
  const { process, locationTask, appState } = currentPhone()
  if (!locationTask?.delivering || !process.tasks.size) return
  process.deferredFixes.push(location)
  const waitedMs = location.timestamp - (process.lastSentAt ?? process.deferredFixes[0].timestamp)
  // A process that Android has revived counts as in front until its screens first go behind.
  const defers = appState !== 'active' && process.wasInFront
  if (!defers || waitedMs >= locationTask.options.deferredUpdatesInterval) await sendDeferredFixes()
}

export function reportSteps() {
  const { appState, process, stepTimes } = currentPhone()
  // Android's sensor is unregistered in the background, though most phones go on counting.
  if (appState === 'active') process.steps.forEach((listener) => listener(stepTimes.length))
}

/** Goes due east, with a fix and `steps` steps each second. No timer fires meanwhile. */
export async function moveFor(
  seconds,
  { speedMps = 2.5, steps = 3, accuracy = 5, silent = false } = {},
) {
  const phone = currentPhone()
  for (let second = 0; second < seconds; second++) {
    jest.setSystemTime(Date.now() + 1000)
    phone.place = planeAround(phone.place ?? PARK).toPlace({ x: speedMps, y: 0 })
    for (let step = steps - 1; step >= 0; step--) phone.stepTimes.push(Date.now() - 300 * step)
    // A receiver at rest wanders a little. One that repeats itself exactly has frozen.
    const wander = { x: 0, y: speedMps ? 0 : 0.4 * Math.sin(second) }
    const { lat: latitude, lon: longitude } = planeAround(phone.place).toPlace(wander)
    const heading = speedMps ? 90 : { ios: -1, android: 0 }[phone.os]
    const coords = { latitude, longitude, accuracy, speed: speedMps, heading }
    if (!silent) await reportFix({ timestamp: Date.now() - 0.4, coords })
    if (steps) reportSteps()
  }
}
