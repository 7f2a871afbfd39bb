import { canManageStation, fields } from '@mastline/core'

import { authenticate, LIVE_SESSION } from '../auth/sessions.js'
import { ApiError } from '../http/errors.js'

// The change counter comes along, so that a phone asking "anything new?" costs this one query.
const SESSION_IN_STATION = `
  SELECT session.*, role, last_change AS "lastChange", (SELECT epoch FROM feed_epoch)
  FROM (${LIVE_SESSION}) AS session
  LEFT JOIN memberships ON station_id = $2 AND user_id = "userId" AND NOT ended
  LEFT JOIN stations ON stations.id = $2`

/** Guards the routes under /stations/:stationId, and sets `request.member`. */
export const requireMember = (db) => async (request) => {
  const stationId = fields.id.safeParse(request.params.stationId).data
  const { userId, role, lastChange, epoch } = await authenticate(db, request, SESSION_IN_STATION, stationId)
  if (!role) throw new ApiError('not_a_member')
  request.member = { stationId, userId, role, lastChange: Number(lastChange), epoch }
}

export async function requireAdmin({ member }) {
  if (!canManageStation(member.role)) throw new ApiError('forbidden', { message: 'Only an admin can do that.' })
}
