import { distanceBetween, doubtPosition, FAR_FROM_STATION_M } from '@mastline/core'

const CAUSES = { sign: '. A minus sign may be lost or wrong', swap: '. Latitude and longitude may be swapped' }
const NO_FIX = { code: 'zero_position', message: 'The position is 0, 0, which usually means that it is not known' }

const hasPosition = ({ values }) => values.lat !== undefined

const areNear = (one, other) => distanceBetween(one, other) <= FAR_FROM_STATION_M

/** One position for each square of about 10 km, which is as good as all of them over 500 km. */
const thinned = (positions) => [
  ...new Map(positions.map((position) => [`${position.lat.toFixed(1)} ${position.lon.toFixed(1)}`, position])).values()
]

/** For each position, one from each region of the file that outnumbers its own, or ties with it for the most rows. */
function largerRegions(positions) {
  const regions = []
  for (const position of positions) {
    const region = regions.find(([first]) => areNear(first, position))
    if (region) region.push(position)
    else regions.push([position])
  }
  const mostRows = Math.max(...regions.map((region) => region.length))
  return new Map(
    regions.flatMap((region) => {
      const leastRows = Math.min(region.length + 1, mostRows)
      const larger = regions.filter((other) => other !== region && other.length >= leastRows).map(([first]) => first)
      return region.map((position) => [position, larger])
    })
  )
}

function doubter(positions, stored, near) {
  const anchors = stored.length > 0 ? thinned(stored) : [near].filter(Boolean)
  const anchorName = stored.length > 0 ? 'the station’s other sites' : 'this phone'
  const regionsBeyond = largerRegions(positions)

  return (position) => {
    const fromStation = doubtPosition(position, anchors)
    if (anchors.length > 0 && !fromStation) return null
    if (fromStation?.suggestion) return { ...fromStation, from: anchorName }

    const fromRows = doubtPosition(position, regionsBeyond.get(position))
    if (fromRows?.suggestion) return { ...fromRows, from: 'the other rows' }
    if (fromStation) return { ...fromStation, from: anchorName }
    const isAlone = fromRows && !positions.some((other) => other !== position && areNear(other, position))
    return isAlone ? { ...fromRows, from: 'the other rows' } : null
  }
}

function withDoubt(reading, doubt) {
  if (!hasPosition(reading)) return reading
  if (reading.values.lat === 0 && reading.values.lon === 0)
    return { ...reading, cautions: [...reading.cautions, NO_FIX] }

  const { from, suggestion } = doubt(reading.values) ?? {}
  if (!from) return reading
  const message = `Over ${FAR_FROM_STATION_M / 1000} km from ${from}${CAUSES[suggestion?.fix] ?? ''}`
  return { ...reading, suggestion, cautions: [...reading.cautions, { code: 'far', message }] }
}

const withSuggestionTaken = ({ suggestion: { lat, lon }, ...reading }) => ({
  ...reading,
  values: { ...reading.values, lat, lon },
  faults: reading.faults.filter(({ code }) => code !== 'position'),
  cautions: reading.cautions.filter(({ code }) => code !== 'far'),
  suggestion: null
})

/** Marks the rows that lie far from the station or from the rest, and repairs those in `fixLines`, or all. */
export function doubtRows(readings, stored, { near, fixLines, fixAll }) {
  const positions = readings.filter(hasPosition).map(({ values }) => values)
  const doubt = doubter(positions, stored, near)
  const toFix = new Set(fixLines)
  return readings
    .map((reading) => withDoubt(reading, doubt))
    .map((reading) =>
      reading.suggestion && (fixAll || toFix.has(reading.line)) ? withSuggestionTaken(reading) : reading
    )
}
