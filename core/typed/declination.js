import { InputError } from '../InputError.js'
import { angleDegrees, scanAngle, tidyAngles } from '../positions/angle.js'

/** A magnetic declination as typed, in degrees, east positive. Null when blank. */
export function parseDeclination(text) {
  const tidy = tidyAngles(text)
  if (!tidy) return null

  const angle = scanAngle(tidy)
  if (!angle || angle.axis === 'lat') throw new InputError('unreadable', 'Enter a declination like 12.5 W or 3 E')

  const degrees = angleDegrees(angle)
  if (Math.abs(degrees) > 180) throw new InputError('declination_range', 'A declination is at most 180° E or W')
  // The wrong side would put every magnetic bearing out by twice the declination.
  if (degrees !== 0 && !angle.letter && !angle.sign) {
    throw new InputError('side_missing', 'Add E or W, to say which side of true north the compass points')
  }
  return degrees
}
