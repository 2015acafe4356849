import type { RawFix } from '@relaxed/core/recording/fix'
import type { LocationObject } from 'expo-location'

/** A phone and a browser report a position in the same shape. */
export const rawFixOf = ({ timestamp, coords }: LocationObject): RawFix => ({
  t: timestamp,
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  speedMps: coords.speed,
  headingDeg: coords.heading,
})
