import { MONDAY_MORNING } from '@relaxed/core/testing/routes'
import { moveFor, reportSteps, sendDeferredFixes } from './sensors'
import { currentPhone, newProcess } from './phone'

export { callTask } from './sensors'

let screens
let complaints

beforeEach(() => {
  jest.useFakeTimers({ now: MONDAY_MORNING })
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

async function mountScreens(library) {
  screens = library
  globalThis.IS_REACT_ACT_ENVIRONMENT = true
  screens.render(require('react').createElement(require('../src/App').App))
  await settle(undefined, 200)
  await layOut()
}

/** Opens the app. `prepare` runs in the new process, before the app is in front or has screens. */
export async function openApp(prepare = () => {}) {
  await startProcess()
  // Loading the library restarts Jest's fake clock.
  const now = Date.now()
  const library = require('@testing-library/react-native/pure')
  jest.setSystemTime(now)
  await prepare()
  await setAppState('active')
  await mountScreens(library)
}

/** Android alone: the screens and the step sensor go, and the service keeps the process alive. */
export async function swipeAway() {
  await setAppState('background')
  await screens.cleanupAsync()
  currentPhone().process.steps.clear()
  currentPhone().process.screenKeptOn = false
  // The next window is opened from the launcher, with no link.
  currentPhone().launchUrl = null
}

/** Opens the app again after `swipeAway`, in the same process. */
export async function openSwipedApp() {
  await setAppState('active')
  await mountScreens(screens)
}

/** Opens the app as someone who has been through onboarding without an account. */
export function openAsGuest(prepare = () => {}) {
  return openApp(() => {
    require('../src/stores/account').runAsGuest()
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

export function setAppState(state) {
  const phone = currentPhone()
  phone.appState = state
  phone.process.wasInFront ||= state === 'active'
  return settle(async () => {
    phone.process.appState.forEach((listener) => listener(state))
    if (state === 'active') await sendDeferredFixes()
    reportSteps()
  })
}

export function setOnline(online) {
  const phone = currentPhone()
  phone.online = online
  return settle(() => phone.process.network.forEach((tell) => tell({ isConnected: online })), 100)
}

/** A link is tapped elsewhere while the app is running. */
export async function openLink(url) {
  currentPhone().process.lastLink = url
  await settle(() => currentPhone().process.links.forEach((listener) => listener({ url })), 200)
  await layOut()
}

/** The user moves the phone's clock, and no time passes. */
export function setClock(byMs) {
  currentPhone().clockSetByMs += byMs
  jest.setSystemTime(Date.now() + byMs)
}

/** See `moveFor` for the ways to move. */
export const move = (seconds, how) => settle(() => moveFor(seconds, how), 1000)

/** Due east at 2.5 m/s, with three steps and one fix a second unless `silent`. */
export const jog = (metres, how) => move(metres / 2.5, how)

export const standStill = (seconds, how) => move(seconds, { speedMps: 0, steps: 0, ...how })

export const recorder = () => require('../src/recording/phoneRecorder').phoneRecorder()

export const services = () => require('../src/services/phoneServices').services
export const owner = () => services().owner()
