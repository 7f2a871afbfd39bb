const newestFirst = (a, b) => (a.takenAt < b.takenAt ? 1 : a.takenAt > b.takenAt ? -1 : 0)

/** The station's shots as this user should see them: with their queued changes applied, and each marked by `syncState`. */
export function withQueuedShots(shots, queued, userId) {
  const queuedIds = new Set(queued.map(({ id }) => id))
  const pending = queued
    .filter(({ isDeletion }) => !isDeletion)
    .map(({ id, shot, status, lastError }) => ({
      ...shot,
      id,
      userId,
      lastError,
      syncState: status === 'failed' ? 'error' : 'local'
    }))
  const synced = queuedIds.size > 0 ? shots.filter(({ id }) => !queuedIds.has(id)) : shots
  return synced.concat(pending).sort(newestFirst)
}

export const syncStateOf = (shot) => shot.syncState ?? 'synced'
