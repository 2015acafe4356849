import {
  button,
  figure,
  holdToFinish,
  jog,
  kill,
  openApp,
  openAsGuest,
  recorder,
  screen,
  shows,
  startProcess,
  tap,
} from '../testing/app'
import { currentPhone as phone } from '../testing/phone'

// On the grid, that is. iOS draws the markers again on its own map.
const count = (testID) =>
  screen()
    .getByLabelText(/^Map of your route/)
    .findAll(({ type, props }) => typeof type === 'string' && props.testID === testID).length

async function start() {
  await openAsGuest()
  await tap('Start')
}

test('acceptance 1: start from nothing', async () => {
  await openAsGuest()
  expect(shows('Your first run starts with one tap.')).toBe(true)
  expect(shows('0 runs this week')).toBe(true)
  expect(button('Start').props.accessibilityState.disabled).toBeFalsy()
  expect(phone().locationTask).toBeNull()
})

test('acceptance 2: locked-screen tracking', async () => {
  await start()
  await startProcess()
  await jog(500)
  await kill()
  await openApp()
  expect(Number(figure('distance'))).toBeCloseTo(0.5, 1)
  await holdToFinish()
  expect(['route-line', 'route-gap', 'start-marker', 'finish-marker'].map(count)).toEqual([
    1, 0, 1, 1,
  ])
})

test('acceptance 3: missing permission', async () => {
  phone().permissions.location = 'blocked'
  await start()
  expect(shows(/Location is not allowed/)).toBe(true)
  await tap('Settings')
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled()
  expect([recorder().status(), phone().locationTask]).toEqual([null, null])
})

test('acceptance 4: pause', async () => {
  await start()
  await jog(150)
  await tap('Pause')
  await jog(200)
  await tap('Resume')
  await jog(150)
  await holdToFinish()
  expect(figure('distance')).toMatch(/^0\.(29|30)$/)
  expect(count('route-line')).toBe(2)
})

test('acceptance 5: short run', async () => {
  await start()
  await jog(75)
  await holdToFinish()
  expect(button('Save')).toBeNull()
  await tap('Discard')
  expect([recorder().status(), shows('0 runs this week')]).toEqual([null, true])
})

test('acceptance 6: location stops', async () => {
  await start()
  await jog(200)
  const { process, locationTask } = phone()
  await holdToFinish()
  expect([phone().locationTask, phone().presented.size]).toEqual([null, 0])
  await tap('Save')
  const stored = () => JSON.stringify([...phone().disk].map(([id, values]) => [id, [...values]]))
  const before = stored()
  const coords = { latitude: 1, longitude: 1, accuracy: 5, speed: 2 }
  await process.tasks.get(locationTask.name)({
    data: { locations: [{ timestamp: Date.now(), coords }] },
  })
  expect(stored()).toBe(before)
  expect(phone().disk.get('routes.guest-1').size).toBe(2)
})
