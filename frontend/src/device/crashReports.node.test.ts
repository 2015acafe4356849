import { newPhone, switchToPhone } from '../../testing/phone'

function startWith(sentryDsn) {
  const phone = switchToPhone(newPhone())
  phone.settings.sentryDsn = sentryDsn
  jest.isolateModules(() => require('./crashReports').startCrashReports())
  return phone
}

const stacktrace = { frames: [{ function: 'takeFixes', lineno: 7 }] }
const event = {
  message: 'at 52.5145',
  extra: { lat: 52.5145 },
  user: { email: 'runner@example.org' },
  breadcrumbs: [{ message: '52.5145' }],
  exception: { values: [{ type: 'TypeError', value: 'Bad point 52.5145', stacktrace }] },
}

test('without a DSN nothing starts', () => {
  expect(startWith(undefined).crashOptions).toBeNull()
})

test('a report holds only the kind and place of the error, and is dropped offline', async () => {
  const phone = startWith('https://key@sentry.example.org/1')
  expect(phone.crashOptions).toMatchObject({
    enableNative: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  })
  expect(await phone.crashOptions.beforeSend(event)).toEqual({
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  })
  phone.online = false
  expect(await phone.crashOptions.beforeSend(event)).toBeNull()
})
