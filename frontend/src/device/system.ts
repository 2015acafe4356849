import { Platform } from 'react-native'

/** The system and its version, with the make on Android, where power saving depends on it. */
export function systemName(): string {
  if (Platform.OS === 'web') return navigator.userAgent
  if (Platform.OS !== 'android') return `iOS ${Platform.Version}`
  const { Release, Manufacturer, Model } = Platform.constants
  return `Android ${Release}, ${Manufacturer} ${Model}`
}
