import { forEachKind, RECORD } from './tables.js'

/** The records with these ids, tombstones included, each with its `deleted` flag. */
export const findRecords = (db, stationId, kind, ids) =>
  db.rows(
    `SELECT ${RECORD[kind]}, deleted FROM unnest($2::uuid[]) AS wanted, LATERAL (
       SELECT * FROM ${kind} WHERE station_id = $1 AND id = wanted LIMIT 1
     ) AS found`,
    [stationId, ids]
  )

/** All of a station's sites, units or recipients. */
export const allRecords = (db, stationId, kind) =>
  db.rows(`SELECT ${RECORD[kind]} FROM ${kind} WHERE station_id = $1 AND NOT deleted ORDER BY change_number`, [
    stationId
  ])

const BY_ID = { order: 'id', isAfter: 'id > $3', marker: 'id::text', last: 'max' }
const NEWEST_FIRST = {
  order: 'taken_at DESC, id DESC',
  isAfter: '(taken_at, id) < ($3, $4)',
  marker: `"takenAt" || '_' || id`,
  last: 'min'
}

const PAGE = forEachKind((kind) => {
  const { order, isAfter, marker, last } = kind === 'shots' ? NEWEST_FIRST : BY_ID
  const pageWhere = (condition) => `
    SELECT string_agg(row_to_json(item)::text, ',') AS items,
      CASE WHEN count(*) = $2 THEN ${last}((${marker}) COLLATE "C") END AS next
    FROM (
      SELECT ${RECORD[kind]} FROM ${kind}
      WHERE station_id = $1 AND NOT deleted AND ${condition} ORDER BY ${order} LIMIT $2
    ) AS item`
  return { first: pageWhere('true'), later: pageWhere(isAfter) }
})

/** `{ items, next }` as JSON text. `after` holds the parts of the previous page's `next`. */
export async function recordPageJson(db, stationId, kind, { limit, after = [] }) {
  const { items, next } = await db.row(PAGE[kind][after.length > 0 ? 'later' : 'first'], [stationId, limit, ...after])
  return `{"items":[${items ?? ''}],"next":${JSON.stringify(next)}}`
}
