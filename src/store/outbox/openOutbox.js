import { changedFields } from '@mastline/core'

import { openEntries } from './entries.js'
import { createSender } from './sender.js'

const SENT_MESSAGES_KEPT = 30

/** One user's durable queue of shots and messages. It sends nothing until `resume` is called. */
export async function openOutbox({ storage, api, clock, stations, userId, onChange }) {
  const announce = () => onChange('outbox')
  const entries = await openEntries({ storage, userId, onChange: announce })
  const sender = createSender({ entries, api, stations, clock, onChange: announce })

  async function enqueue(id, fieldsFrom) {
    const fresh = { status: 'queued', attempts: 0, lastError: null }
    await entries.update(id, (earlier) => {
      const fields = fieldsFrom(earlier)
      return fields ? { createdAt: clock.now(), ...earlier, ...fields, ...fresh } : earlier
    })
    sender.wake(id)
  }

  const remove = (id) => entries.update(id, () => undefined)

  return {
    nudge: sender.nudge,
    pause: sender.pause,
    resume: sender.resume,

    list: () =>
      entries
        .list()
        .map((entry) =>
          entry.status === 'queued' && sender.isSending(entry.id) ? { ...entry, status: 'sending' } : entry
        ),

    /** `shot` has been through its schema. `shown` is the shot as the user saw it, when this is an edit. */
    saveShot: ({ id, stationId, shot, shown }) =>
      enqueue(id, (earlier) => {
        // An earlier edit may have arrived unconfirmed, so a field that is put back must still be sent.
        const touched = [
          ...new Set([...(earlier?.touched ?? []), ...(shown ? changedFields('shots', shown, shot) : [])])
        ]
        const base = earlier ? earlier.base : shown?.updatedAt ? shown : null
        return !earlier?.isDeletion && { type: 'shot', stationId, shot, base, touched }
      }),

    deleteShot: ({ id, stationId, shot }) => enqueue(id, () => ({ type: 'shot', stationId, shot, isDeletion: true })),

    async sendMessage({ id, stationId, message, subject }) {
      const sent = entries.list().filter(({ status }) => status === 'sent')
      for (const old of sent.slice(0, 1 - SENT_MESSAGES_KEPT)) await remove(old.id)
      await enqueue(id, (earlier) => !earlier && { type: 'message', stationId, message, subject })
    },

    retry: (id) => enqueue(id, (earlier) => earlier?.status === 'failed' && {}),

    discard: remove,

    eraseAll: () => Promise.all(entries.list().map(({ id }) => remove(id)))
  }
}
