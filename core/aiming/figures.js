import { toDegrees, toRadians, wrapDegrees } from './angles.js'

const EARTH_RADIUS_M = 6_371_000

/** Initial great-circle bearing in degrees: θ = atan2(sin Δλ · cos φ2, cos φ1 · sin φ2 − sin φ1 · cos φ2 · cos Δλ). */
function bearingDeg(from, to) {
  const fromLat = toRadians(from.lat)
  const toLat = toRadians(to.lat)
  const lonGap = toRadians(to.lon - from.lon)
  const east = Math.sin(lonGap) * Math.cos(toLat)
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap)
  return wrapDegrees(toDegrees(Math.atan2(east, north)))
}

const haversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2

/** Great-circle distance in metres: d = 2R · asin √(hav Δφ + cos φ1 · cos φ2 · hav Δλ). */
export function distanceBetween(from, to) {
  const parallelsShrink = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat))
  const separation = haversine(to.lat - from.lat) + parallelsShrink * haversine(to.lon - from.lon)
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(separation)))
}

/** The unrounded figures for a path, each end given as `{ lat, lon }` in degrees. */
export function aimFigures(from, to) {
  const bearingTrueDeg = bearingDeg(from, to)
  return {
    bearingTrueDeg,
    reciprocalDeg: wrapDegrees(bearingTrueDeg + 180),
    backBearingDeg: bearingDeg(to, from),
    distanceM: distanceBetween(from, to)
  }
}
