// Generates the iOS and Android projects in a copy of the app, which needs no SDK, and reads them.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'

// Inside the repository, so that the copy finds the installed packages.
const copy = resolve('dist/prebuild/frontend')
const API_URL = 'https://runs.example.org'
const IOS = 'ios/RelaxedRunning'
const MANIFEST = 'android/app/src/main/AndroidManifest.xml'

/** File, what it shows, and the text that shows it. */
const PRESENT: [string, string, RegExp][] = [
  [`${IOS}/Info.plist`, 'the scene life cycle', /EXExpoAppSceneDelegate/],
  [`${IOS}/AppDelegate.swift`, 'a factory for the scene', /ExpoReactNativeFactoryProvider/],
  [`${IOS}/Info.plist`, 'background location', /UIBackgroundModes<\/key>\s*<array>\s*<string>loc/],
  [`${IOS}/Info.plist`, 'a purpose for Save Image', /NSPhotoLibraryAddUsageDescription/],
  [`${IOS}/Supporting/es.lproj/InfoPlist.strings`, 'Spanish purposes', /Guardar imagen/],
  [`${IOS}/RelaxedRunning.entitlements`, 'invite links', /applinks:runs\.example\.org</],
  [MANIFEST, 'the location service', /FOREGROUND_SERVICE_LOCATION/],
  [MANIFEST, 'verified links', /android:autoVerify="true"/],
  [MANIFEST, 'invite links', /android:host="runs\.example\.org" android:pathPrefix="\/join\/"/],
  [
    'app.config',
    'API_URL, as the native build reads it',
    /"apiUrl":"https:\/\/runs\.example\.org"/,
  ],
]
const ABSENT: typeof PRESENT = [
  [`${IOS}/AppDelegate.swift`, 'a start outside the scene', /startReactNative/],
  [`${IOS}/Info.plist`, '"Always" or the microphone', /NSLocationAlways|NSMicrophone/],
  [`${IOS}/RelaxedRunning.entitlements`, 'remote push', /aps-environment/],
  [MANIFEST, 'a media or microphone service', /MEDIA_PLAYBACK|SERVICE_MICROPHONE|<service/],
]

// Like Xcode's, this environment has no settings, so they can come only from .env.
function runInCopy(script: string, ...args: string[]) {
  const env = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  }
  execFileSync(process.execPath, [resolve('node_modules', script), ...args], {
    cwd: copy,
    env: { ...env, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

const remove = () => rmSync(join(copy, '..'), { recursive: true, force: true })
const has = (file: string, text: RegExp) => text.test(readFileSync(join(copy, file), 'utf8'))

remove()
try {
  mkdirSync(copy, { recursive: true })
  for (const name of ['app.config.ts', 'package.json', 'assets', '../core/src/words'])
    cpSync(join('frontend', name), join(copy, name), { recursive: true })
  writeFileSync(join(copy, '.env'), `API_URL=${API_URL}\n`)
  runInCopy('expo/bin/cli', 'prebuild', '--no-install')
  runInCopy('expo-constants/scripts/getAppConfig.js', copy, copy)
  for (const [file, what, text] of PRESENT) assert(has(file, text), `${file} lacks ${what}`)
  for (const [file, what, text] of ABSENT) assert(!has(file, text), `${file} has ${what}`)
  console.log(`The generated projects passed ${PRESENT.length + ABSENT.length} checks.`)
} finally {
  remove()
}
