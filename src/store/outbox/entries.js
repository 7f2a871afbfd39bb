import { createTurns } from '../inTurn.js'
import { keysUnder, readValues, storageKey, writeValues } from '../storage.js'

/** One user's outbox entries, each stored under its own key. Memory changes only once storage has. */
export async function openEntries({ storage, userId, onChange }) {
  const parent = storageKey(userId, 'outbox')
  const stored = await readValues(storage, await keysUnder(storage, parent))
  const byId = new Map(stored.sort((a, b) => a.sequence - b.sequence).map((entry) => [entry.id, entry]))
  let lastSequence = stored.at(-1)?.sequence ?? 0
  const inTurn = createTurns()

  return {
    /** Oldest first. */
    list: () => [...byId.values()],

    /** Stores what `change` makes of the entry as it is by then: a new entry, the same one, or nothing to remove it. */
    update: (id, change) =>
      inTurn(async () => {
        const changed = change(byId.get(id))
        if (changed === byId.get(id)) return
        if (changed) {
          const entry = { ...changed, id, sequence: changed.sequence ?? ++lastSequence }
          await writeValues(storage, { [`${parent}/${id}`]: entry })
          byId.set(id, entry)
        } else {
          await storage.removeMany([`${parent}/${id}`])
          byId.delete(id)
        }
        onChange()
      })
  }
}
