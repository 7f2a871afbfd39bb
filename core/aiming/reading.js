import { toDegrees, turnBetween, wrapDegrees } from './angles.js'
import { aimFigures } from './figures.js'

const NEAREST_BEARING_M = 10
const FAR_LINK_M = 150_000
const NOTABLE_CONVERGENCE_DEG = 0.5
const NOTABLE_UNCERTAINTY_DEG = 1

/**
 * What Aim and the message show for a position and a site. Each direction is `{ trueDeg, magneticDeg }`,
 * and whatever should not be shown is null.
 */
export function aimReading(position, site, declinationDeg = null) {
  const { bearingTrueDeg, reciprocalDeg, backBearingDeg, distanceM } = aimFigures(position, site)
  const accuracyM = position.accuracyM ?? 0
  const isFar = distanceM > FAR_LINK_M

  if (distanceM < Math.max(accuracyM, NEAREST_BEARING_M)) {
    return { distanceM, isFar, bearing: null, reciprocal: null, exactFromSite: null, uncertaintyDeg: null }
  }

  const direction = (trueDeg) => ({
    trueDeg,
    magneticDeg: declinationDeg === null ? null : wrapDegrees(trueDeg - declinationDeg)
  })
  const convergenceDeg = Math.abs(turnBetween(reciprocalDeg, backBearingDeg))
  // The half-angle that the fix's circle of error spans, seen from the site.
  const uncertaintyDeg = toDegrees(Math.asin(accuracyM / distanceM))

  return {
    distanceM,
    isFar,
    bearing: direction(bearingTrueDeg),
    reciprocal: direction(reciprocalDeg),
    exactFromSite: convergenceDeg >= NOTABLE_CONVERGENCE_DEG ? direction(backBearingDeg) : null,
    uncertaintyDeg: uncertaintyDeg >= NOTABLE_UNCERTAINTY_DEG ? uncertaintyDeg : null
  }
}
