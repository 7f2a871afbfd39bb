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

// Null unless the page is full.
const LAST_ID = '(array_agg(id))[$2::int]'

const BY_ID = { order: 'id', isAfter: 'id > $3', next: LAST_ID }
const NEWEST_FIRST = {
  order: 'taken_at DESC, id DESC',
  isAfter: '(taken_at, id) < ($3, $4)',
  next: `min("takenAt" COLLATE "C") || '_' || ${LAST_ID}`
}

const PAGE = forEachKind((kind) => {
  const { order, isAfter, next } = kind === 'shots' ? NEWEST_FIRST : BY_ID
  const pageWhere = (condition) => `
    SELECT string_agg(row_to_json(item)::text, ',') AS items, ${next} AS next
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
