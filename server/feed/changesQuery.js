import { REPEATING_COLUMNS, SETUP_KINDS, SHOT_COLUMNS } from '@mastline/core'

import { RECORD, valueOf } from '../records/tables.js'

// Joined as text, since PostgreSQL's JSON builders would pad and copy each part again.
const jsonObject = (parts) =>
  `concat('{', ${Object.entries(parts)
    .map(([name, json]) => `'"${name}":', ${json}`)
    .join(", ',', ")}, '}')`

const jsonArray = (value, where = 'NOT deleted') => `coalesce(json_agg(${value}) FILTER (WHERE ${where}), '[]')`

const savedAndDeleted = (saved) => jsonObject({ saved, deleted: jsonArray('id', 'deleted') })

function changedSetup(kind) {
  const record = `(SELECT row_to_json(record) FROM (SELECT ${RECORD[kind]}) AS record)`
  return `(
    SELECT ${savedAndDeleted(jsonArray(record))}
    FROM ${kind} WHERE station_id = $1 AND change_number > $2 HAVING count(*) > 0
  ) AS ${kind}`
}

function shotColumn(field) {
  if (!REPEATING_COLUMNS.includes(field)) return jsonArray(valueOf(field))
  const distinct = `(SELECT "${field}" FROM distinct_values)`
  return jsonObject({
    distinct: `to_json(${distinct})`,
    places: jsonArray(`array_position(${distinct}, ${valueOf(field)}) - 1`)
  })
}

const SHOTS = savedAndDeleted(jsonObject(Object.fromEntries(SHOT_COLUMNS.map((field) => [field, shotColumn(field)]))))

/**
 * Station $1's setup after change $2, and up to $4 of its shots after change $3, each part as JSON text or null.
 * One statement is one snapshot, so the counter and the rows agree.
 */
export const CHANGES = `
  WITH changed_shots AS (
    SELECT * FROM shots WHERE station_id = $1 AND change_number > $3 ORDER BY change_number LIMIT $4
  ), distinct_values AS MATERIALIZED (
    SELECT ${REPEATING_COLUMNS.map((field) => `array(SELECT DISTINCT ${valueOf(field)} FROM changed_shots WHERE NOT deleted) AS "${field}"`)}
  )
  SELECT last_change, ${SETUP_KINDS.map(changedSetup)}, page.*,
    CASE WHEN profile_change > $2 THEN (
      SELECT json_object_agg(user_id, display_name)::text
      FROM memberships JOIN users ON users.id = user_id WHERE station_id = $1
    ) END AS people
  FROM stations, (
    SELECT count(*)::int AS shot_count, max(change_number) AS last_shot_change,
      CASE WHEN count(*) > 0 THEN ${SHOTS} END AS shots
    FROM changed_shots
  ) AS page
  WHERE id = $1`
