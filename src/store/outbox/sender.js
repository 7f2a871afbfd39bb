import { deliver, judgeFailure } from './deliver.js'

/** Drains the queue, one entry at a time. An entry that fails rests by itself while the others go on. */
export function createSender({ entries, api, stations, clock, onChange }) {
  const resting = new Map()
  let sendingId = null
  let isPaused = true

  function nextDue() {
    const due = entries.list().filter(({ id, status }) => status === 'queued' && !resting.has(id))
    // Somebody is waiting for a message.
    return due.find(({ type }) => type === 'message') ?? due[0]
  }

  function wake(id) {
    resting.get(id)?.cancel()
    resting.delete(id)
    drain()
  }

  function rest(id, { pauseMs, fields }) {
    if (pauseMs && !isPaused)
      resting.set(id, { isBackoff: Boolean(fields), cancel: clock.after(pauseMs, () => wake(id)) })
  }

  async function attempt(entry) {
    // An entry that was edited meanwhile has not been delivered, whatever became of this try.
    const settle = (fields) =>
      entries.update(entry.id, (now) => (now === entry ? fields && { ...entry, ...fields } : now))
    try {
      await settle(await deliver(entry, { api, stations, clock }))
    } catch (error) {
      const verdict = judgeFailure(entry, error)
      rest(entry.id, verdict)
      if (verdict.fields)
        await settle(verdict.fields).catch((unstored) => rest(entry.id, judgeFailure(entry, unstored)))
    }
  }

  async function drain() {
    const entry = !isPaused && !sendingId && nextDue()
    if (!entry) return
    sendingId = entry.id
    onChange()
    await attempt(entry)
    sendingId = null
    onChange()
    drain()
  }

  return {
    wake,
    isSending: (id) => id === sendingId,

    /** The server may be in reach again. A backoff is left to run, so a flickering signal cannot use up retries. */
    nudge() {
      for (const [id, { isBackoff }] of [...resting]) if (!isBackoff) wake(id)
    },

    resume() {
      isPaused = false
      drain()
    },

    pause() {
      isPaused = true
      for (const id of [...resting.keys()]) wake(id)
    }
  }
}
