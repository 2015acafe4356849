import Constants from 'expo-constants'

interface BuildSettings {
  apiUrl?: string
  sentryDsn?: string
  hasAndroidMapsKey?: boolean
}

/** What app.config.ts put in this build. */
export const buildSettings = (): BuildSettings => Constants.expoConfig?.extra ?? {}
