import { SETUP_KINDS } from '@mastline/core'

import { CHANGES } from './changesQuery.js'
import { writeCursor } from './cursor.js'
import { ApiError } from '../http/errors.js'
import { findStation } from '../stations/stations.js'

const SHOTS_PER_PAGE = 2000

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
