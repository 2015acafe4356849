import { execFileSync } from 'node:child_process'

function introspect(settings = {}) {
  const alone = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', API_URL: '' }
  const env = { ...process.env, ...alone, ...settings }
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']
  const { ios, android } = JSON.parse(
    execFileSync(process.execPath, command, { cwd: __dirname, env, stdio: 'pipe' }),
  )._internal.modResults
  return {
    plist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest: android.manifest.manifest,
  }
}

const { plist, entitlements, manifest } = introspect()

test('iOS has specific purposes, no "Always" and no microphone, and no plain HTTP', () => {
  const purposes = Object.entries(plist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  )
  expect(purposes.map(([key]) => key.slice(2, -16)).sort()).toEqual([
    'Camera',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibraryAdd',
  ])
  for (const [, text] of purposes) expect(text).toMatch(/run|invitation/)
  expect([plist.UIBackgroundModes, entitlements]).toEqual([['location', 'audio'], {}])
  expect(plist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  })
})

test('Android has exactly the permissions that a run needs, no backup and no plain HTTP', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')
  expect(kept.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACTIVITY_RECOGNITION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ])
  const [{ $: application, service }] = manifest.application
  expect(service).toBeUndefined()
  expect([application['android:allowBackup'], application['android:usesCleartextTraffic']]).toEqual(
    ['false', undefined],
  )
})

test('the phones get the version of the project', () => {
  expect(plist.CFBundleShortVersionString).toBe(require('../package.json').version)
})

test('a maps key reaches the manifest, and a plain API address stops the build', () => {
  expect(JSON.stringify(introspect({ ANDROID_MAPS_KEY: 'the-maps-key' }).manifest)).toContain(
    'the-maps-key',
  )
  expect(() => introspect({ API_URL: 'http://api.example.org' })).toThrow('https://')
})
