import { wrapDegrees } from './angles.js'

export const METRES_IN = { m: 1, ft: 0.3048, km: 1000, mi: 1609.344 }
export const DISTANCE_UNITS = ['km', 'mi']
export const HEIGHT_UNITS = ['m', 'ft']

const SHORT_UNIT = { km: 'm', mi: 'ft' }

/** Rounds before it wraps, so that 359.96° reads 0.0° and never 360.0°. */
export const bearingDigits = (degrees) => ((Math.round(wrapDegrees(degrees) * 10) % 3600) / 10).toFixed(1)

export const formatBearing = (degrees) => `${bearingDigits(degrees)}°`

export const formatUncertainty = (degrees) => `± ${Math.round(degrees)}°`

const distanceDigits = (metres, distanceUnit) => (metres / METRES_IN[distanceUnit]).toFixed(1)

export const formatDistance = (metres, distanceUnit) => `${distanceDigits(metres, distanceUnit)} ${distanceUnit}`

/** An accuracy or a small move: whole metres or feet, until a kilometre or mile reads better. */
export function formatSpan(metres, distanceUnit) {
  if (metres >= METRES_IN[distanceUnit]) return formatDistance(metres, distanceUnit)
  const unit = SHORT_UNIT[distanceUnit]
  return `${Math.round(metres / METRES_IN[unit])} ${unit}`
}

export const heightDigits = (metres, heightUnit) => String(Number((metres / METRES_IN[heightUnit]).toFixed(1)))

export const formatHeight = (metres, heightUnit) => `${heightDigits(metres, heightUnit)} ${heightUnit}`

/** Six decimals are about 0.1 m. Adding 0 drops the sign of a value that rounds to zero. */
export const formatCoordinate = (degrees) => (Number(degrees.toFixed(6)) + 0).toFixed(6)

export const formatPosition = ({ lat, lon }) => `${formatCoordinate(lat)}, ${formatCoordinate(lon)}`

function withSide(degrees, decimals, positiveSide, negativeSide) {
  const digits = Math.abs(degrees).toFixed(decimals)
  return Number(digits) === 0 ? `${digits}°` : `${digits}° ${degrees > 0 ? positiveSide : negativeSide}`
}

/** With hemisphere letters, which make a lost minus easy to see. */
export const spellPosition = ({ lat, lon }) => `${withSide(lat, 6, 'N', 'S')}, ${withSide(lon, 6, 'E', 'W')}`

export const formatDeclination = (degrees) => withSide(degrees, 1, 'E', 'W')
