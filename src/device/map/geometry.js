import { distanceBetween, turnBetween } from '@mastline/core'

const THUMB_REACH_DP = 22
const LEAST_SPAN_DEG = 0.02

export const VIEW_PADDING_DP = 56

export const toCoordinates = ({ lat, lon }) => [lon, lat]

/** A map that was panned across the date line reports longitudes past ±180. */
export const toPosition = ([lon, lat]) => ({ lat, lon: Math.abs(lon) > 180 ? turnBetween(0, lon) : lon })

function widenSpan(low, high) {
  const margin = Math.max(0, LEAST_SPAN_DEG - (high - low)) / 2
  return [low - margin, high + margin]
}

/** The corners to fit, about 2 km apart at least, so that a lone site opens with its surroundings. */
export function cornersOf(bounds) {
  const [west, east] = widenSpan(bounds[0], bounds[2])
  const [south, north] = widenSpan(bounds[1], bounds[3])
  return { sw: [west, Math.max(south, -90)], ne: [east, Math.min(north, 90)] }
}

export const thumbBoxAt = (x, y) => ({
  top: y - THUMB_REACH_DP,
  left: x - THUMB_REACH_DP,
  bottom: y + THUMB_REACH_DP,
  right: x + THUMB_REACH_DP
})

/** Each feature once, however many layers drew it: points by their distance from the press, then lines. */
export function nearestFirst(features, pressed) {
  const distanceTo = ({ geometry }) =>
    geometry.type === 'Point' ? distanceBetween(pressed, toPosition(geometry.coordinates)) : Number.MAX_VALUE
  const distinct = new Map(features.map((feature) => [JSON.stringify(feature), feature]))
  return [...distinct.values()].sort((one, other) => distanceTo(one) - distanceTo(other))
}

export const isCluster = (feature) => Boolean(feature?.properties?.cluster)
