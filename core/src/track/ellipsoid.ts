const EQUATOR_RADIUS_M = 6_378_137
const ECCENTRICITY_SQUARED = 0.00669438
export const RADIANS = Math.PI / 180

/** The length of a degree of longitude and of latitude on WGS 84. */
export function metresPerDegree(lat: number) {
  const cosine = Math.cos(lat * RADIANS)
  const squash = 1 - ECCENTRICITY_SQUARED * (1 - cosine * cosine)
  const perDegree = (EQUATOR_RADIUS_M * RADIANS) / Math.sqrt(squash)
  return { east: perDegree * cosine, north: (perDegree * (1 - ECCENTRICITY_SQUARED)) / squash }
}

/** Metres from the Earth's centre: towards longitude 0, longitude 90 east, and the North Pole. */
export type Vector = readonly [number, number, number]

export function toEarthCentred({ lat, lon }: { lat: number; lon: number }): Vector {
  const [sine, cosine] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)]
  const radius = EQUATOR_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sine * sine)
  return [
    radius * cosine * Math.cos(lon * RADIANS),
    radius * cosine * Math.sin(lon * RADIANS),
    radius * (1 - ECCENTRICITY_SQUARED) * sine,
  ]
}

/** For a point on, or within metres of, the surface. */
export const fromEarthCentred = ([x, y, z]: Vector) => ({
  lat: Math.atan2(z, (1 - ECCENTRICITY_SQUARED) * Math.hypot(x, y)) / RADIANS,
  lon: Math.atan2(y, x) / RADIANS,
})
