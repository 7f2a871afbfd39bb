import { SETUP_KINDS, SHOT_COLUMNS } from '@mastline/core'

import { writeCursor } from './cursor.js'
import { ApiError } from '../http/errors.js'
import { RECORD, valueOf } from '../records/tables.js'
import { findStation } from '../stations/stations.js'

const SHOTS_PER_PAGE = 2000

const ARE_SAVED = 'FILTER (WHERE NOT deleted)'

// Joined as text, since PostgreSQL's JSON builders would pad and copy each part again.
const savedAndDeleted = (savedParts) =>
  `concat('{"saved":', ${savedParts}, ',"deleted":', coalesce(json_agg(id) FILTER (WHERE deleted), '[]'), '}')`

const recordsOf = (kind) =>
  `'[', string_agg((SELECT row_to_json(record) FROM (SELECT ${RECORD[kind]}) AS record)::text, ',') ${ARE_SAVED}, ']'`

const shotColumn = (field) => `'"${field}":', coalesce(array_to_json(array_agg(${valueOf(field)}) ${ARE_SAVED}), '[]')`

const SHOTS_IN_COLUMNS = `'{', ${SHOT_COLUMNS.map(shotColumn).join(", ',', ")}, '}'`

const changedSetup = (kind) => `(
  SELECT ${savedAndDeleted(recordsOf(kind))}
  FROM ${kind} WHERE station_id = $1 AND change_number > $2 HAVING count(*) > 0
) AS ${kind}`

// One statement is one snapshot, so the counter and the rows agree.
const CHANGES = `
  SELECT last_change, ${SETUP_KINDS.map(changedSetup)}, page.*,
    CASE WHEN profile_change > $2 THEN (
      SELECT json_object_agg(user_id, display_name)::text
      FROM memberships JOIN users ON users.id = user_id WHERE station_id = $1
    ) END AS people
  FROM stations, (
    SELECT count(*)::int AS shot_count, max(change_number) AS last_shot_change,
      CASE WHEN count(*) > 0 THEN ${savedAndDeleted(SHOTS_IN_COLUMNS)} END AS shots
    FROM (SELECT * FROM shots WHERE station_id = $1 AND change_number > $3 ORDER BY change_number LIMIT $4) AS changed
  ) AS page
  WHERE id = $1`

/** A page of what changed after the cursor `since`, as JSON text. Parts with no change are left out. */
export async function changesJson(db, member, since) {
  const { stationId, epoch, lastChange } = member
  const from = since ?? { epoch, setupChange: 0, shotChange: 0 }
  if (from.epoch !== epoch || from.setupChange > lastChange) throw new ApiError('cursor_expired')
  if (from.shotChange === lastChange) return `{"cursor":"${writeCursor(from)}","more":false}`

  // A first page holds no shots, so that a new phone can aim at once.
  const shotLimit = since ? SHOTS_PER_PAGE : 0
  const page = await db.row(CHANGES, [stationId, from.setupChange, from.shotChange, shotLimit])
  page.station = page.people && JSON.stringify(await findStation(db, member))

  const more = page.shot_count === shotLimit
  const shotChange = more ? (page.last_shot_change ?? 0) : page.last_change
  const cursor = writeCursor({ epoch, setupChange: page.last_change, shotChange })
  const parts = ['station', 'people', ...SETUP_KINDS, 'shots'].filter((name) => page[name])
  return `{"cursor":"${cursor}","more":${more}${parts.map((name) => `,"${name}":${page[name]}`).join('')}}`
}
