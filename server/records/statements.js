import { columnOf, forEachKind, RECORD, TABLES } from './tables.js'

/** Takes `count` change numbers, and with them the station's lock. They run from `before` + 1. */
const numbersFor = (count, onlyIf = 'true') => `
  numbers AS (
    UPDATE stations SET last_change = last_change + ${count} WHERE id = $1 AND ${onlyIf}
    RETURNING last_change - ${count} AS before
  )`

function insertFromJson(kind, { author, types }) {
  const fields = Object.keys(types)
  return `
    INSERT INTO ${kind} AS old (station_id, ${columnOf(author)}, change_number, id, ${fields.map(columnOf)})
    SELECT $1, $2, before + ordinality, id, ${fields.map((field) => `"${field}"`)}
    FROM numbers, ROWS FROM (
      json_to_recordset($3) AS (id uuid, ${fields.map((field) => `"${field}" ${types[field]}`)})
    ) WITH ORDINALITY`
}

const WRITE = forEachKind((kind, table) => {
  const columns = [...Object.keys(table.types), table.author, 'changeNumber'].map(columnOf)
  return `
    WITH ${numbersFor('$4::int')} ${insertFromJson(kind, table)}
    ON CONFLICT (station_id, id) DO UPDATE
    SET ${columns.map((column) => `${column} = excluded.${column}`)}, updated_at = later_than(old.updated_at)
    RETURNING ${RECORD[kind]}`
})

/** Adds or overwrites records, and returns them as stored. */
export async function writeRecords(tx, { stationId, userId }, kind, records) {
  if (records.length === 0) return []
  return tx.rows(WRITE[kind], [stationId, userId, JSON.stringify(records), records.length])
}

const ADD_SHOT = `
  WITH ${numbersFor(1, 'NOT EXISTS (SELECT FROM shots WHERE station_id = $1 AND id = $4)')}
  ${insertFromJson('shots', TABLES.shots)}
  ON CONFLICT DO NOTHING RETURNING ${RECORD.shots}`

/** Returns the stored shot, or undefined when its id is taken. */
export const addShot = (db, { stationId, userId }, shot) =>
  db.row(ADD_SHOT, [stationId, userId, JSON.stringify([shot]), shot.id])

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
