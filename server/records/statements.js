import { columnOf, forEachKind, RECORD, TABLES } from './tables.js'

/** Takes `count` change numbers, and with them the station's lock. They run from `before` + 1. */
const numbersFor = (count, onlyIf = 'true') => `
  numbers AS (
    UPDATE stations SET last_change = last_change + ${count} WHERE id = $1 AND ${onlyIf}
    RETURNING last_change - ${count} AS before
  )`

/** Inserts the records in the JSON array $2. */
function insertFromJson(kind, { author, types }) {
  const typed = Object.entries({ id: 'uuid', [author]: 'uuid', ...types })
  return `
    INSERT INTO ${kind} AS old (station_id, change_number, ${typed.map(([field]) => columnOf(field))})
    SELECT $1, before + ordinality, ${typed.map(([field]) => `"${field}"`)}
    FROM numbers, ROWS FROM (
      json_to_recordset($2) AS (${typed.map(([field, type]) => `"${field}" ${type}`)})
    ) WITH ORDINALITY`
}

const WRITE = forEachKind((kind, table) => {
  const columns = [...Object.keys(table.types), table.author, 'changeNumber'].map(columnOf)
  return `
    WITH ${numbersFor('$3::int')} ${insertFromJson(kind, table)}
    ON CONFLICT (station_id, id) DO UPDATE
    SET ${columns.map((column) => `${column} = excluded.${column}`)}, updated_at = later_than(old.updated_at)
    RETURNING ${RECORD[kind]}`
})

/** Adds or overwrites records, and returns them as stored. */
export async function writeRecords(tx, { stationId, userId }, kind, records) {
  if (records.length === 0) return []
  const signed = records.map((record) => ({ ...record, [TABLES[kind].author]: userId }))
  return tx.rows(WRITE[kind], [stationId, JSON.stringify(signed), records.length])
}

const ANY_ID_IS_FREE = `EXISTS (
  SELECT FROM unnest($3::uuid[]) AS wanted WHERE (SELECT id FROM shots WHERE station_id = $1 AND id = wanted) IS NULL
)`

export const ADD_SHOTS = `
  WITH ${numbersFor('cardinality($3::uuid[])', ANY_ID_IS_FREE)} ${insertFromJson('shots', TABLES.shots)}
  ON CONFLICT DO NOTHING RETURNING ${RECORD.shots}`

/** Adds those of the shots whose id is not taken, and returns them as stored. */
export const addShots = (db, stationId, shots) =>
  db.rows(ADD_SHOTS, [stationId, JSON.stringify(shots), shots.map(({ id }) => id)])

/** Applies an SQL assignment to the live records whose `field` holds `value`, as a change of its own for each. */
const amendWhere = (tx, stationId, kind, { field, value, assignment }) =>
  tx.rows(
    `WITH matched AS (
       SELECT id, row_number() OVER () AS ordinality FROM ${kind}
       WHERE station_id = $1 AND ${columnOf(field)} = $2 AND NOT deleted
     ), ${numbersFor('(SELECT count(*) FROM matched)')}
     UPDATE ${kind} SET ${assignment}, change_number = before + ordinality, updated_at = later_than(updated_at)
     FROM matched, numbers WHERE station_id = $1 AND ${kind}.id = matched.id`,
    [stationId, value]
  )

export const leaveTombstone = (tx, stationId, kind, id) =>
  amendWhere(tx, stationId, kind, { field: 'id', value: id, assignment: 'deleted = true' })

export const clearReferences = (tx, stationId, kind, field, value) =>
  amendWhere(tx, stationId, kind, { field, value, assignment: `${columnOf(field)} = NULL` })

export async function forgetAuthor(tx, stationId, userId) {
  for (const [kind, { author }] of Object.entries(TABLES)) await clearReferences(tx, stationId, kind, author, userId)
}

/** Every transaction that writes records starts here, so that what it then reads stays true until it commits. */
export const lockStation = (tx, stationId) =>
  tx.rows('SELECT FROM stations WHERE id = $1 FOR NO KEY UPDATE', [stationId])
