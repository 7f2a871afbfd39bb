import { distanceBetween } from '../aiming/figures.js'
import { foldName } from '../typed/foldName.js'

export const FAR_FROM_STATION_M = 500_000

/** Two positions this close are taken for one site. */
export const SAME_PLACE_M = 50

const distanceToNearest = (position, references) =>
  references.reduce((least, reference) => Math.min(least, distanceBetween(position, reference)), Infinity)

const withEverySign = (lat, lon, fix) =>
  [lat, 0 - lat].flatMap((signedLat) => [lon, 0 - lon].map((signedLon) => ({ lat: signedLat, lon: signedLon, fix })))

/** Of `places`, the nearest to any reference, if it is within `limitM`. The first wins a tie. */
function nearestWithin(limitM, places, references) {
  const distances = places.map((place) => distanceToNearest(place, references))
  const least = Math.min(...distances)
  return least <= limitM ? places[distances.indexOf(least)] : null
}

/** Null unless the position is far from every reference. Then suggests the flipped or swapped one that is near. */
export function doubtPosition(position, references) {
  const isNear = (reference) => distanceBetween(position, reference) <= FAR_FROM_STATION_M
  if (references.length === 0 || references.some(isNear)) return null

  const { lat, lon } = position
  const repairs = [...withEverySign(lat, lon, 'sign'), ...(Math.abs(lon) <= 90 ? withEverySign(lon, lat, 'swap') : [])]
  return {
    distanceM: distanceToNearest(position, references),
    suggestion: nearestWithin(FAR_FROM_STATION_M, repairs, references)
  }
}

/** The other sites that this one may be a second copy of. */
export function findLookalikes(site, otherSites) {
  const others = otherSites.filter((other) => !site.id || other.id !== site.id)
  const name = foldName(site.name)
  return {
    sameName: others.find((other) => foldName(other.name) === name) ?? null,
    nearby: nearestWithin(SAME_PLACE_M, others, [site])
  }
}
