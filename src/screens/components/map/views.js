import { turnBetween } from '@mastline/core'

// About 500 m, so that a single point does not open at the deepest zoom.
const MARGIN_DEG = 0.005

const WHOLE_WORLD = { center: { lat: 30, lon: -40 }, zoom: 1 }

/** The longitude of `point`, moved by whole turns to lie beside `anchor`, so that nothing is drawn the long way round. */
export const lonBeside = (anchor, point) => anchor.lon + turnBetween(anchor.lon, point.lon)

/** A map view that holds every point. */
export function viewOf(points) {
  if (points.length === 0) return WHOLE_WORLD
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity]
  for (const point of points) {
    const lon = lonBeside(points[0], point)
    west = Math.min(west, lon - MARGIN_DEG)
    east = Math.max(east, lon + MARGIN_DEG)
    south = Math.min(south, point.lat - MARGIN_DEG)
    north = Math.max(north, point.lat + MARGIN_DEG)
  }
  const turn = west < -180 ? 360 : 0
  return { bounds: [west + turn, Math.max(south, -90), east + turn, Math.min(north, 90)] }
}
