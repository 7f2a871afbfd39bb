import { InputError } from '../InputError.js'
import { angleDegrees, scanAngle, tidyAngles, wrongAxis } from './angle.js'
import { latitude, longitude } from '../schemas/fields.js'

const AXES = {
  lat: { schema: latitude, name: 'latitude', examples: '40.0417 or 40 02 30.1 N' },
  lon: { schema: longitude, name: 'longitude', examples: '-75.2361 or 75 14 10.1 W' }
}

export function inRange(degrees, axis, details) {
  const { error } = AXES[axis].schema.safeParse(degrees)
  if (error) throw new InputError(`${axis}_range`, error.issues[0].message, details)
  return degrees
}

/** A latitude (`axis` is 'lat') or a longitude ('lon') as typed, in degrees. */
export function parseCoordinate(text, axis) {
  const { name, examples } = AXES[axis]
  // Half of a copied pair often brings the comma along.
  const tidy = tidyAngles(text).replace(/^[,;] | ?[,;]$/g, '')
  if (!tidy) throw new InputError('empty', `Enter a ${name}`)

  const angle = scanAngle(tidy)
  if (!angle) throw new InputError('unreadable', `Enter a ${name} like ${examples}`)
  if (angle.axis && angle.axis !== axis) throw wrongAxis(axis)
  return inRange(angleDegrees(angle), axis)
}
