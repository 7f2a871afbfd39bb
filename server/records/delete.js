import { canDeleteShot } from '@mastline/core'

import { findRecords } from './read.js'
import { replaceOnSites } from './siteAddresses.js'
import { clearReferences, leaveTombstone, lockStation, writeRecords } from './statements.js'
import { ApiError } from '../http/errors.js'

const hasShots = (tx, site) =>
  tx.row('SELECT 1 FROM shots WHERE station_id = $1 AND site_id = $2 AND NOT deleted LIMIT 1', [
    site.stationId,
    site.id
  ])

// On a slow link a deletion can overtake the shot's own upload. No phone has the shot, so the feed skips this row.
const barShotId = (tx, stationId, id) =>
  tx.rows('INSERT INTO shots (station_id, id, change_number, deleted) VALUES ($1, $2, 0, true)', [stationId, id])

export const deleteRecord = (db, member, kind, id) =>
  db.transaction(async (tx) => {
    const { stationId, userId, role } = member
    await lockStation(tx, stationId)
    const [record] = await findRecords(tx, stationId, kind, [id])
    if (!record && kind === 'shots') await barShotId(tx, stationId, id)
    if (!record || record.deleted) return

    if (kind === 'shots' && !canDeleteShot(record, userId, role)) throw new ApiError('forbidden')
    if (kind === 'sites' && (await hasShots(tx, record))) {
      if (record.active) await writeRecords(tx, member, kind, [{ ...record, active: false }])
      return
    }
    if (kind === 'units') await clearReferences(tx, stationId, 'shots', 'unitId', id)
    if (kind === 'recipients') await replaceOnSites(tx, member, record.email, null)
    await leaveTombstone(tx, stationId, kind, id)
  })
