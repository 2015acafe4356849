import type { ExpoConfig } from 'expo/config'
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins'

const API_URL = process.env.API_URL
const APP_ID = process.env.APP_ID ?? 'org.example.relaxedrunning'
const ANDROID_MAPS_KEY = process.env.ANDROID_MAPS_KEY
const SENTRY_DSN = process.env.SENTRY_DSN
// A development build loads its JavaScript from the local network.
const IS_DEV_BUILD = Boolean(process.env.DEV_BUILD)

if (API_URL && !API_URL.startsWith('https://')) throw new Error('API_URL must start with https://')

const PURPOSES = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location draws your route and measures distance, only during a run that you start.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'This lets a run that you started carry on if the app is closed. Location stops when the run ends.',
    NSMotionUsageDescription: 'Motion data counts your steps during a run.',
    NSCameraUsageDescription: 'The camera scans the QR code of a group invitation.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Tu ubicación dibuja tu ruta y mide la distancia, solo durante una salida que empieces tú.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Permite que una salida que empezaste continúe si la app se cierra. La ubicación se detiene al terminar.',
    NSMotionUsageDescription: 'Los datos de movimiento cuentan tus pasos durante una salida.',
    NSCameraUsageDescription: 'La cámara escanea el código QR de una invitación a un grupo.',
  },
}

const android = (names: string[]) => names.map((name) => `android.permission.${name}`)

const config: ExpoConfig = {
  name: 'Relaxed Running',
  slug: 'relaxed-running',
  version: '1.0.0',
  scheme: 'relaxedrunning',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PURPOSES.en }, es: { ios: PURPOSES.es } },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: IS_DEV_BUILD,
      },
    },
  },
  android: {
    package: APP_ID,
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
        locationWhenInUsePermission: PURPOSES.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          PURPOSES.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: PURPOSES.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        motionUsagePermission: PURPOSES.en.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-sensors', { motionPermission: PURPOSES.en.NSMotionUsageDescription }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#008000' }],
    [
      'expo-camera',
      {
        cameraPermission: PURPOSES.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
  ],
}

// Library plugins add background fetch and remote push, and the app uses neither.
const withLocationOnly: ConfigPlugin = (base) =>
  withInfoPlist(base, (mod) => {
    mod.modResults.UIBackgroundModes = ['location']
    return mod
  })

const withoutPush: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })

export default withoutPush(withLocationOnly(config))
