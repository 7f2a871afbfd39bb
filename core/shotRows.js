/** The change feed sends each shot as an array in this order, which spares a name for every value. */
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

export const shotToRow = (shot) => SHOT_COLUMNS.map((column) => shot[column])

export function shotFromRow(row) {
  const shot = {}
  for (let index = 0; index < SHOT_COLUMNS.length; index++) shot[SHOT_COLUMNS[index]] = row[index]
  return shot
}
