// Shots travel and are stored as one array for each field, which spares a name for every value and compresses well.

export const SHOT_COLUMNS = [
  'id',
  'siteId',
  'unitId',
  'userId',
  'lat',
  'lon',
  'accuracyM',
  'bearingTrueDeg',
  'distanceM',
  'outcome',
  'failureReason',
  'quality',
  'channel',
  'note',
  'takenAt',
  'updatedAt'
]

/** These repeat a few long values, so each is kept as `{ distinct, places }`: the values, and an index for each shot. */
export const REPEATING_COLUMNS = ['siteId', 'unitId', 'userId']

const BLANK_SHOT = Object.fromEntries(SHOT_COLUMNS.map((field) => [field, null]))

function columnOf(shots, field) {
  const values = shots.map((shot) => shot[field])
  if (!REPEATING_COLUMNS.includes(field)) return values
  const distinct = [...new Set(values)]
  return { distinct, places: values.map((value) => distinct.indexOf(value)) }
}

export const shotsToColumns = (shots) =>
  Object.fromEntries(SHOT_COLUMNS.map((field) => [field, columnOf(shots, field)]))

export function shotsFromColumns(columns) {
  const shots = columns.id.map(() => ({ ...BLANK_SHOT }))
  for (const [field, column] of Object.entries(columns)) {
    const values = column.places?.map((place) => column.distinct[place]) ?? column
    values.forEach((value, index) => (shots[index][field] = value))
  }
  return shots
}
