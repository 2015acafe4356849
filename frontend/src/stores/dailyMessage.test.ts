import { choose, openAsGuest, owner, setAppState, settle, shows, tab, tap } from '../../testing/app'
import { currentPhone as phone } from '../../testing/phone'

const scheduled = () => [...phone().scheduled.values()]
const firstAt = () => new Date(scheduled()[0].date).toISOString()

test('each day has its own notification at 08:00, with the text that Home shows that day', async () => {
  await openAsGuest()
  expect([scheduled().length, firstAt()]).toEqual([59, '2025-06-03T06:00:00.000Z'])
  expect(new Set(scheduled().map(({ body }) => body)).size).toBe(59)
  const [tomorrow] = scheduled()
  expect(shows(tomorrow.body)).toBe(false)
  jest.setSystemTime(tomorrow.date)
  await setAppState('active')
  expect(shows(tomorrow.body)).toBe(true)
})

test('it follows the time, the zone and the language', async () => {
  await openAsGuest()
  await settle(() => require('../services/profile').editProfile(owner(), { messageTime: '19:30' }))
  expect(firstAt()).toBe('2025-06-02T17:30:00.000Z')
  Object.assign(phone(), { timeZone: 'Europe/Lisbon', language: 'es' })
  await setAppState('active')
  expect([firstAt(), scheduled()[0].title, shows(scheduled()[0].body)]).toEqual([
    '2025-06-02T18:30:00.000Z',
    'Una idea para hoy',
    true,
  ])
})

test('it is cancelled when switched off, and on deletion', async () => {
  await openAsGuest()
  await tab('Profile')
  await choose('Off')
  expect(scheduled()).toEqual([])
  await choose('On')
  expect(scheduled()).toHaveLength(59)
  await tap('Delete my data')
  await tap('Delete everything')
  expect([scheduled(), shows('Run at your own pace')]).toEqual([[], true])
})

test('a launch schedules the messages once', async () => {
  let schedule
  await openAsGuest(() => {
    schedule = jest.spyOn(require('../device/notifications/notifier').notifier, 'scheduleDaily')
  })
  expect(schedule).toHaveBeenCalledTimes(1)
})
