import type { ExpoConfig } from 'expo/config'
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { version } from './package.json'
import english from '../core/src/words/en/purposes.json'

// These belong in .env. This file runs again inside Xcode's build, which has no shell's exports.
const API_URL = process.env.API_URL || undefined
const APP_ID = process.env.APP_ID || 'org.example.relaxedrunning'
const ANDROID_MAPS_KEY = process.env.ANDROID_MAPS_KEY || undefined
const SENTRY_DSN = process.env.SENTRY_DSN || undefined
// A development build loads its JavaScript from the local network.
const IS_DEV_BUILD = Boolean(process.env.DEV_BUILD)
// A free Apple account cannot sign an app that has them.
const HAS_APP_LINKS = !IS_DEV_BUILD && !process.env.NO_APP_LINKS

if (API_URL && !API_URL.startsWith('https://')) throw new Error('API_URL must start with https://')

/** Where invite links point. With the app installed, they open it instead of the browser. */
const invites = API_URL ? new URL(`${API_URL.replace(/\/$/, '')}/join/`) : undefined

/** The stores want a number that rises with each release: 1.2.3 is 10203. */
const buildNumber = version.split('.').reduce((sum, part) => sum * 100 + parseInt(part, 10), 0)

const WORDS = join(__dirname, '../core/src/words')

/** By language, what iOS says when it asks for a permission. Each folder is a language. */
const PURPOSES: Record<string, Record<string, string>> = Object.fromEntries(
  readdirSync(WORDS, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => [
      name,
      JSON.parse(readFileSync(join(WORDS, name, 'purposes.json'), 'utf8')),
    ]),
)

const android = (names: string[]) => names.map((name) => `android.permission.${name}`)

const config: ExpoConfig = {
  name: 'Relaxed Running',
  slug: 'relaxed-running',
  version,
  scheme: 'relaxedrunning',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(Object.entries(PURPOSES).map(([name, ios]) => [name, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    associatedDomains: invites && HAS_APP_LINKS ? [`applinks:${invites.host}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: english.NSPhotoLibraryAddUsageDescription,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: IS_DEV_BUILD,
      },
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    intentFilters: invites && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host: invites.hostname, pathPrefix: invites.pathname },
      },
    ],
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#008000' },
    // A backup would bring back the location task's registration without its run.
    allowBackup: false,
    permissions: android([
      'ACTIVITY_RECOGNITION',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]),
    blockedPermissions: android([
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  },
  web: { favicon: './assets/icon.png' },
  extra: { apiUrl: API_URL, sentryDsn: SENTRY_DSN, hasAndroidMapsKey: Boolean(ANDROID_MAPS_KEY) },
  plugins: [
    'expo-asset',
    'expo-font',
    // Built for iOS 27, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: Object.keys(PURPOSES) }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-foreground.png',
        imageWidth: 220,
        backgroundColor: '#008000',
        dark: { backgroundColor: '#121212' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.NSLocationWhenInUseUsageDescription,
        // With "Always", iOS may relaunch the app with no scene: GPS would run, and JS would not.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: english.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-sensors', { motionPermission: english.NSMotionUsageDescription }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#008000' }],
    [
      'expo-camera',
      {
        cameraPermission: english.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
  ],
}

// Audio is for spoken cues. Library plugins add background fetch and remote push, which go unused.
const withBackgroundModes: ConfigPlugin = (base) =>
  withInfoPlist(base, (mod) => {
    mod.modResults.UIBackgroundModes = ['location', 'audio']
    return mod
  })

const withoutPush: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })

export default withoutPush(withBackgroundModes(config))
