import { formatSpan, SAME_PLACE_M } from '@mastline/core'

import { planChange } from './changes.js'
import { findRepeats, groupBy, keyOf, matchRecords, metresApart } from './matching.js'
import { findOverLimit } from './room.js'
import { quoted } from '../rows/cells.js'

const NEEDS_A_LOOK = [
  'nad27',
  'old_datum',
  'moved',
  'repeated',
  'view_centre',
  'zero_position',
  'cut_off',
  'extra_cells'
]
// More than 50 m of latitude: a cheap test that spares most distances.
const NEARBY_LAT_DEG = 0.001

const refused = ({ line, label, suggestion }, problems) => ({
  line,
  label,
  action: 'refuse',
  record: null,
  changes: [],
  problems,
  ticked: false,
  suggestion
})

function lookalikeCaution({ values }, stored, namesake) {
  if (values.lat === undefined) return null
  const nearby = stored.find(
    (site) => Math.abs(site.lat - values.lat) < NEARBY_LAT_DEG && metresApart(site, values) <= SAME_PLACE_M
  )
  if (nearby) return { code: 'nearby', message: `Within ${SAME_PLACE_M} m of the site ${quoted(nearby.name)}` }
  return namesake && { code: 'same_name', message: 'The station has another site with this name' }
}

function moveCaution({ values }, before) {
  const movedM = metresApart(values, before)
  return movedM > SAME_PLACE_M && { code: 'moved', message: `Moves the site by ${formatSpan(movedM, 'km')}` }
}

function planRow(kind, reading, { before, original, namesake, stored }) {
  if (kind === 'recipients' && namesake && namesake !== before) {
    return refused(reading, [{ code: 'email', message: `${namesake.email} belongs to another recipient on the list` }])
  }

  const { line, label, suggestion } = reading
  const change = planChange(kind, reading, before)
  const repeat = original && { code: 'repeated', message: `Repeats line ${original.line}` }
  const caution = repeat || (before ? moveCaution(reading, before) : lookalikeCaution(reading, stored, namesake))
  const problems = [...reading.cautions, caution].filter(Boolean)
  const needsALook = Boolean(suggestion) || problems.some(({ code }) => NEEDS_A_LOOK.includes(code))
  return { line, label, ...change, problems, ticked: change.action !== 'same' && !needsALook, suggestion }
}

/** The preview's rows: what saving each reading would do to the station's `stored` records. */
export function planRows(kind, readings, stored) {
  const sound = readings.filter(({ faults }) => faults.length === 0)
  const matches = matchRecords(sound, stored)
  const repeats = findRepeats(sound, matches)
  // An address is on the list once, so its repeat is another version of the same record.
  const versions = kind === 'recipients' ? repeats : new Map()
  const storedByKey = groupBy(stored, keyOf)

  const rows = new Map(readings.map((reading) => [reading, refused(reading, reading.faults)]))
  for (const reading of sound) {
    const before = matches.get(versions.get(reading) ?? reading)
    const namesake = storedByKey.get(keyOf(reading.values))?.[0]
    rows.set(reading, planRow(kind, reading, { before, original: repeats.get(reading), namesake, stored }))
  }
  for (const [repeat, original] of versions) {
    const [record, first] = [rows.get(repeat).record, rows.get(original).record]
    if (record && first) record.id = first.id
  }

  const overLimit = findOverLimit(kind, [...rows.values()], stored)
  return [...rows.values()].map((row) =>
    overLimit.has(row) ? refused(row, [{ code: 'limit_reached', message: overLimit.get(row) }]) : row
  )
}
