const EQUATOR_RADIUS_M = 6_378_137
const ECCENTRICITY_SQUARED = 0.00669438
const RADIANS = Math.PI / 180

/** The length of a degree of longitude and of latitude on WGS 84. */
export function metresPerDegree(lat: number) {
  const cosine = Math.cos(lat * RADIANS)
  const squash = 1 - ECCENTRICITY_SQUARED * (1 - cosine * cosine)
  const perDegree = (EQUATOR_RADIUS_M * RADIANS) / Math.sqrt(squash)
  return { east: perDegree * cosine, north: (perDegree * (1 - ECCENTRICITY_SQUARED)) / squash }
}
