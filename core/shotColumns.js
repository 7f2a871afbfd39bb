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

const BLANK_SHOT = Object.fromEntries(SHOT_COLUMNS.map((field) => [field, null]))

export const shotsToColumns = (shots) =>
  Object.fromEntries(SHOT_COLUMNS.map((field) => [field, shots.map((shot) => shot[field])]))

export function shotsFromColumns(columns) {
  const shots = columns.id.map(() => ({ ...BLANK_SHOT }))
  for (const field of SHOT_COLUMNS) columns[field].forEach((value, index) => (shots[index][field] = value))
  return shots
}
