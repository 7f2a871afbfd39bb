import { addShots } from './statements.js'

// PostgreSQL's classes for a bad value and a broken constraint.
const isOneShotsFault = (error) => /^2[23]/.test(error.code)

/**
 * Returns a function that adds a shot and resolves with it as stored, or with undefined if it is not simply new.
 * A station's writes wait for one another anyway, so shots that arrive during a write share the next one. A busy
 * station then costs one commit for many shots, and holds one connection instead of the whole pool.
 */
export function createShotAdder(db) {
  const waitingByStation = new Map()

  async function write(stationId, batch) {
    try {
      const added = await addShots(
        db,
        stationId,
        batch.map(({ shot }) => shot)
      )
      for (const stored of added) batch.find(({ shot }) => shot.id === stored.id).resolve(stored)
    } catch (error) {
      if (!isOneShotsFault(error)) return batch.forEach(({ reject }) => reject(error))
    }
    for (const { resolve } of batch) resolve()
  }

  async function drain(stationId, waiting) {
    waitingByStation.set(stationId, waiting)
    while (waiting.length > 0) await write(stationId, waiting.splice(0))
    waitingByStation.delete(stationId)
  }

  return ({ stationId, userId }, shot) =>
    new Promise((resolve, reject) => {
      const entry = { shot: { ...shot, userId }, resolve, reject }
      if (waitingByStation.has(stationId)) waitingByStation.get(stationId).push(entry)
      else drain(stationId, [entry])
    })
}
