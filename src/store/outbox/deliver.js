import { API_ERRORS, LIMITS } from '@mastline/core'

const OUT_OF_REACH_PAUSE_MS = 5000
const FIRST_BACKOFF_MS = 2000
const LONGEST_BACKOFF_MS = 60_000

/** Sends one entry. Resolves with the fields of a sent message, or with null for a shot, whose entry is then done. */
export async function deliver(entry, { api, stations, clock }) {
  const { id, stationId } = entry
  if (entry.type === 'message') {
    const waitedMs = Math.max(0, clock.now() - entry.createdAt)
    const { subject, rejected } = await api.post('/messages', { ...entry.message, id, stationId, waitedMs })
    return { status: 'sent', subject, rejected, lastError: null }
  }

  const station = stations.get(stationId)
  if (!station) throw Object.assign(new Error(API_ERRORS.not_a_member.message), API_ERRORS.not_a_member)
  if (entry.isDeletion) await station.deleteRecord('shots', id)
  else await station.saveRecord('shots', id, { base: entry.base, edited: entry.shot, touched: entry.touched })
  return null
}

/** What a failed delivery means for its entry: the fields to store, if any, and how long to leave it. */
export function judgeFailure(entry, error) {
  const isServersVerdict = error.status && !['signed_out', 'message_in_flight'].includes(error.code)
  if (!isServersVerdict) return { pauseMs: OUT_OF_REACH_PAUSE_MS }

  const attempts = entry.attempts + 1
  const isRefusal = error.status < 500
  // A late shot is as good as a prompt one, so shots never give up on a struggling server.
  const isExhausted = entry.type === 'message' && attempts > LIMITS.messageRetries
  if (isRefusal || isExhausted) return { fields: { status: 'failed', attempts, lastError: error.message } }

  const pauseMs = Math.min(FIRST_BACKOFF_MS * 2 ** (attempts - 1), LONGEST_BACKOFF_MS)
  return { fields: { attempts, lastError: error.message }, pauseMs }
}
