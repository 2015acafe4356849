import { getBatteryLevelAsync } from 'expo-battery'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { Platform } from 'react-native'

const LOW_BELOW = 0.2

export async function isBatteryLow(): Promise<boolean> {
  const level = await getBatteryLevelAsync()
  // An unknown level reads -1.
  return level >= 0 && level < LOW_BELOW
}

export const HAS_BATTERY_SAVER = Platform.OS === 'android'

export const openBatterySettings = () =>
  startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS)
