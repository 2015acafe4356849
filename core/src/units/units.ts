export const UNITS = ['km', 'mi'] as const
export type Units = (typeof UNITS)[number]

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 }

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM']

export function unitsForRegion(region: string | null): Units {
  return MILE_REGIONS.includes(region ?? '') ? 'mi' : 'km'
}

const twoDigits = (value: number) => String(value).padStart(2, '0')

/** 7:05, or 1:07:05 from one hour up. */
export function formatDuration(seconds: number): string {
  const whole = Math.floor(seconds)
  const hours = Math.floor(whole / 3600)
  const minutes = Math.floor(whole / 60) % 60
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`
}

/** Minutes and seconds per kilometre or mile. */
export function formatPace(secPerKm: number, units: Units): string {
  return formatDuration(Math.round((secPerKm * METRES_PER_UNIT[units]) / 1000))
}
