// The quick start's commands, with shell scripts standing in for the native tools and for Expo.
import { buildSync } from 'esbuild'
import { spawnSync } from 'node:child_process'
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

const [{ text: program }] = buildSync({
  entryPoints: [join(__dirname, '../scripts/toPhone/main.ts')],
  bundle: true,
  platform: 'node',
  write: false,
}).outputFiles

const prints = (text) => `#!/bin/sh\necho '${text}'`
const adb = (...lines) => ({
  'Android/Sdk/platform-tools/adb': prints(['List of devices attached', ...lines].join('\n')),
})
const PIXEL = '1A2B device usb:1-1 product:shiba model:Pixel_8 device:shiba'
const ANDROID = {
  'bin/javac': prints('javac 17.0.12'),
  'Android/Sdk/licenses/android-sdk-license': 'accepted',
  ...adb('emulator-5554 device model:sdk', PIXEL),
}

const iPhone = (connection, device) => ({
  connectionProperties: { pairingState: 'paired', transportType: 'wired', ...connection },
  deviceProperties: { developerModeStatus: 'enabled', ...device },
  hardwareProperties: { platform: 'iOS', udid: connection ? 'other' : '0008-AB' },
})
const devicectl = (...devices) => ({
  'bin/xcrun': `${prints(JSON.stringify({ result: { devices } }))} > "$5"`,
})
const IOS = {
  'bin/xcodebuild': prints('Xcode 26.4'),
  'bin/pod': prints('1.16.2'),
  'bin/security': prints('  1) 0A1B "Apple Development: runner@example.org (7XK2M9)"'),
  ...devicectl(iPhone({ transportType: 'localNetwork' }), iPhone()),
}

function runOn(platform, files) {
  const home = mkdtempSync(join(tmpdir(), 'to-phone-'))
  const npx = '#!/bin/sh\necho "$* [$ANDROID_HOME$APP_ID $NO_APP_LINKS]" >> ../calls'
  const all = { 'main.js': program, 'frontend/.env': '', 'bin/npx': npx, ...files }
  for (const [path, text] of Object.entries(all).filter(([, text]) => text !== null)) {
    mkdirSync(dirname(join(home, path)), { recursive: true })
    writeFileSync(join(home, path), text, { mode: 0o755 })
  }
  const env = { HOME: home, PATH: join(home, 'bin') }
  const { status, stderr } = spawnSync(process.execPath, ['main.js', platform], { cwd: home, env })
  const log = join(home, 'calls')
  const calls = existsSync(log) ? readFileSync(log, 'utf8').replaceAll(home, '~') : ''
  rmSync(home, { recursive: true })
  return { status, said: String(stderr), calls: calls.split('\n').filter(Boolean) }
}

test('Android gets a release build, with no development server, on the phone and not the emulator', () => {
  expect(runOn('android', ANDROID)).toMatchObject({
    status: 0,
    calls: [
      'expo prebuild --clean --no-install --platform android [~/Android/Sdk ]',
      'expo run:android --no-bundler --variant release --device Pixel_8 [~/Android/Sdk ]',
    ],
  })
})

test('iOS gets one that a free account can sign, under its own identifier unless one is set', () => {
  expect(runOn('ios', IOS).calls[1]).toBe(
    'expo run:ios --no-bundler --configuration Release --device 0008-AB [org.example.relaxedrunning.dev7xk2m9 1]',
  )
  expect(runOn('ios', { ...IOS, 'frontend/.env': 'APP_ID=org.mine' }).calls[1]).toMatch(/\[ 1]$/)
})

test.each([
  ['android', {}, /JDK.*None was found[^]*Android SDK/],
  ['android', { ...ANDROID, 'bin/javac': prints('javac 1.8.0_402') }, /This one is 8/],
  ['android', { ...ANDROID, 'Android/Sdk/licenses/android-sdk-license': null }, /licence/],
  ['android', { ...ANDROID, 'Android/Sdk/platform-tools/adb': null }, /Platform-Tools/],
  ['android', { ...ANDROID, ...adb() }, /turn on USB debugging/],
  ['android', { ...ANDROID, ...adb('1A2B unauthorized usb:1-1') }, /Allow USB debugging/],
  ['android', { ...ANDROID, ...adb('1A2B no permissions (udev) usb:1-1') }, /udev/],
  ['android', { ...ANDROID, ...adb(PIXEL, PIXEL) }, /Leave only one/],
  ['ios', {}, /Xcode 26[^]*CocoaPods[^]*signing certificate/],
  ['ios', { ...IOS, 'bin/xcodebuild': prints('Xcode 16.4') }, /Xcode 26/],
  ['ios', { ...IOS, ...devicectl(iPhone({ pairingState: 'unpaired' })) }, /tap Trust/],
  ['ios', { ...IOS, ...devicectl(iPhone({}, { developerModeStatus: 'disabled' })) }, /Mode/],
])('%s names what is missing, and builds nothing (%#)', (platform, files, said) => {
  expect(runOn(platform, files)).toEqual({
    status: 1,
    said: expect.stringMatching(said),
    calls: [],
  })
})

test('a build that fails is not called done', () => {
  const { status, said } = runOn('ios', { ...IOS, 'bin/npx': '#!/bin/sh\n[ "$2" = prebuild ]' })
  expect([status, said]).toEqual([1, expect.stringMatching(/did not start[^]*Device Management/)])
})
