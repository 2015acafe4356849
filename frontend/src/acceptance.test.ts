import {
  button,
  figure,
  holdToFinish,
  jog,
  openAsGuest,
  recorder,
  screen,
  setAppState,
  shows,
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

test('a new runner sees an empty Home, with location off until Start, which works', async () => {
  await openAsGuest()
  expect(shows('Your first run starts with one tap.')).toBe(true)
  expect(shows('0 runs this week')).toBe(true)
  expect(phone().locationTask).toBeNull()
  await tap('Start')
  expect([recorder().status().phase, phone().locationTask.delivering]).toEqual(['recording', true])
})

test('500 m with the screen locked are measured, as one unbroken line', async () => {
  await start()
  await setAppState('background')
  await jog(500)
  await setAppState('active')
  expect(Number(figure('distance'))).toBeCloseTo(0.5, 1)
  await holdToFinish()
  expect(['route-line', 'route-gap', 'start-marker', 'finish-marker'].map(count)).toEqual([
    1, 0, 1, 1,
  ])
})

test('without location, Start explains, offers Settings and makes no run', async () => {
  phone().permissions.location = 'blocked'
  await start()
  expect(shows(/Location is not allowed/)).toBe(true)
  await tap('Settings')
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled()
  expect([recorder().status(), phone().locationTask]).toEqual([null, null])
})

test('ground covered while paused is not counted, and the map shows two lines', async () => {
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

test('a run of 30 seconds can only be discarded', async () => {
  await start()
  await jog(75)
  await holdToFinish()
  expect(button('Save')).toBeNull()
  await tap('Discard')
  expect([recorder().status(), shows('0 runs this week')]).toEqual([null, true])
})

test('location stops at Finish, and a stray fix after Save stores nothing', async () => {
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
