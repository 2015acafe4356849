import { planeAround } from '@relaxed/core/route/plane'
import { MONDAY_MORNING, PARK } from '@relaxed/core/testing/routes'
import { currentPhone, newProcess } from './phone'

let screens
let here
let complaints

beforeEach(() => {
  jest.useFakeTimers({ now: MONDAY_MORNING })
  here = PARK
  complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockClear())
})

afterEach(async () => {
  await kill()
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled()
})

/** Lets promises, renders and `ms` of timers run. */
export async function settle(step = () => {}, ms = 0) {
  const run = async () => {
    await step()
    await jest.advanceTimersByTimeAsync(ms)
  }
  await (screens ? screens.act(run) : run())
}

/** The process dies: its timers and listeners go, and the phone stays as it is. */
export async function kill() {
  await settle()
  screens?.cleanup()
  screens = undefined
  const now = Date.now()
  jest.clearAllTimers()
  jest.setSystemTime(now)
  currentPhone().process = newProcess()
}

/** Loads the bundle with no screen, as the system does for a location event. */
export async function startProcess() {
  await kill()
  jest.resetModules()
  currentPhone().appState = 'background'
  require('../index')
  await settle()
}

export const screen = () => screens.screen

// There is no layout engine here, so views that draw to their size are given one.
function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 358, height: 300 } }
  const waiting = screen().UNSAFE_root.findAll(
    ({ type, props }) =>
      type === 'View' && props.onLayout?.name === 'onLayout' && !props.pointerEvents,
  )
  return settle(() => waiting.forEach(({ props }) => props.onLayout({ nativeEvent })))
}

/** Opens the app. `prepare` runs in the new process, before the screens mount. */
export async function openApp(prepare = () => {}) {
  await startProcess()
  currentPhone().appState = 'active'
  // Loading the library restarts Jest's fake clock.
  const now = Date.now()
  const library = require('@testing-library/react-native/pure')
  jest.setSystemTime(now)
  await prepare()
  screens = library
  globalThis.IS_REACT_ACT_ENVIRONMENT = true
  screens.render(require('react').createElement(require('../src/App').App))
  await settle(undefined, 200)
  await layOut()
}

/** Opens the app as someone who has been through onboarding without an account. */
export function openAsGuest(prepare = () => {}) {
  return openApp(() => {
    require('../src/stores/session').runAsGuest()
    require('../src/stores/profile').updateOnboarding({ step: 'done' })
    return prepare()
  })
}

export const button = (name) => screen().queryByRole('button', { name })
export const shows = (text) => screen().queryAllByText(text).length > 0
export const figure = (name) => screen().getByTestId(`figure-${name}`).props.children

export const fire = (element, event, ...data) =>
  settle(() => void screens.fireEvent(element, event, ...data))

export async function press(element) {
  await fire(element, 'press')
  await settle(undefined, 50)
  await layOut()
}

/** The last match is the one on top: a dialog's, or the newest screen's. */
export const tap = (name) => press(screen().getAllByRole('button', { name }).at(-1))
export const choose = (name) => press(screen().getByRole('radio', { name }))
export const tab = (name) => press(screen().getAllByLabelText(name).at(-1))
export const type = (label, text) => fire(screen().getByLabelText(label), 'changeText', text)

export async function holdToFinish() {
  const {
    fireGestureHandler,
    getByGestureTestId,
  } = require('react-native-gesture-handler/jest-utils')
  await settle(() => fireGestureHandler(getByGestureTestId('hold-to-finish')))
  await layOut()
  await settle(undefined, 2000)
}

function reportSteps(phone) {
  // Android's sensor is unregistered in the background, though most phones go on counting.
  if (phone.appState === 'active')
    phone.process.steps.forEach((listener) => listener(phone.stepTimes.length))
}

export function setAppState(state) {
  const phone = currentPhone()
  phone.appState = state
  return settle(() => {
    phone.process.appState.forEach((listener) => listener(state))
    reportSteps(phone)
  })
}

/** Calls the location task as the system would. */
export async function callTask(data) {
  const phone = currentPhone()
  if (!phone.locationTask?.delivering) return
  const task = phone.process.tasks.get(phone.locationTask.name)
  // An event for a task that is not defined unregisters it.
  if (!task) phone.locationTask = null
  await task?.({ data, error: data ? null : { message: 'kCLErrorDomain' } })
}

/** Due east at 2.5 m/s, with three steps and one fix a second unless `silent`. */
export async function jog(metres, { silent = false } = {}) {
  const phone = currentPhone()
  await settle(async () => {
    for (let gone = 0; gone < metres; gone += 2.5) {
      jest.setSystemTime(Date.now() + 1000)
      here = planeAround(here).toPlace({ x: 2.5, y: 0 })
      phone.stepTimes.push(Date.now() - 600, Date.now() - 300, Date.now())
      const coords = { latitude: here.lat, longitude: here.lon, accuracy: 5, speed: 2.5 }
      if (!silent && phone.process.tasks.size)
        await callTask({ locations: [{ timestamp: Date.now() - 0.4, coords }] })
      reportSteps(phone)
    }
  }, 1000)
}

export const recorder = () => require('../src/recording/phoneRecorder').phoneRecorder()
