import { button, jog, openAsGuest, recorder, startProcess, tap } from '../testing/app'

const mockLoaded = new Set()
const mockNoting = (name, module) => (mockLoaded.add(name), module)

jest.mock('@sentry/react-native', () => mockNoting('Sentry', {}))
jest.mock('fit-file-parser', () => mockNoting('the FIT parser', {}))
jest.mock('./navigation/screens/Files/ImportRuns', () => mockNoting('Import', {}))
jest.mock('./navigation/screens/Groups/GroupDetail', () => mockNoting('Group detail', {}))
jest.mock('./navigation/screens/History/RunDetail', () => mockNoting('Run detail', {}))
jest.mock('axios', () => mockNoting('axios', {}))
jest.mock('./services/sync/queue', () =>
  mockNoting('sync', jest.requireActual('./services/sync/queue')),
)
jest.mock('./App', () => mockNoting('the screens', jest.requireActual('./App')))

test('Home loads no other screen, and a fix with no screen loads none', async () => {
  await openAsGuest()
  expect([Boolean(button('Start')), [...mockLoaded]]).toEqual([true, ['the screens', 'sync']])

  await tap('Start')
  mockLoaded.clear()
  await startProcess()
  await jog(100)
  expect([recorder().points().length > 0, [...mockLoaded]]).toEqual([true, []])
})
