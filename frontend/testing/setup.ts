import { Platform } from 'react-native'
import { newPhone, switchToPhone } from './phone'

require('react-native-gesture-handler/jestSetup')

// The preset mocks the native side of these itself, which would otherwise win over __mocks__.
jest.mock('expo-constants', () => jest.requireActual('../__mocks__/expo-constants'))
jest.mock('expo-file-system', () => jest.requireActual('../__mocks__/expo-file-system'))
jest.mock('expo-file-system/legacy', () => require('expo-file-system'))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

jest.mock('react-native/Libraries/AppState/AppState', () => {
  const { currentPhone, listen } = require('./phone')
  const phone = currentPhone()
  return {
    default: {
      get currentState() {
        return phone.appState
      },
      addEventListener: (event, listener) =>
        listen(event === 'change' ? phone.process.appState : new Set(), listener),
    },
  }
})

jest.mock('react-native/Libraries/Linking/Linking', () => {
  const { currentPhone, listen } = require('./phone')
  const phone = currentPhone()
  return {
    default: {
      openURL: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      getInitialURL: async () => phone.launchUrl,
      addEventListener: (_event, listener) => listen(phone.process.links, listener),
    },
  }
})

// So `jest.setSystemTime` means that time has passed, and `setClock` that the user changed it.
jest.mock('../src/device/clock', () => {
  const phone = require('./phone').currentPhone()
  const trueTime = () => Date.now() - phone.clockSetByMs
  const startedAt = trueTime()
  return { monotonicNow: () => trueTime() - startedAt }
})

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 76 }),
}))

// Each restart loads the library afresh, inside a test, where it may not add hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true'

const os = Platform.OS
switchToPhone(newPhone(os))
beforeEach(() => switchToPhone(newPhone(os)) && undefined)
