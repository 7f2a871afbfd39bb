import { useQuery } from '@tanstack/react-query'
import { useCallback, useMemo } from 'react'

import { shotSchema } from '@mastline/core'

import { useAccount, useStationData, useStationSync } from '../contexts.js'
import { useOutbox } from '../outbox/index.js'
import { localQuery } from '../queries.js'
import { withQueuedShots } from './overlay.js'

export { syncStateOf } from './overlay.js'

/** The current station's shots, newest first; undefined while they are read from storage. */
export function useShots() {
  const account = useAccount()
  const stationId = useStationData().station.id
  const { data: shots } = useQuery(localQuery(account, ['shots', stationId], useStationSync().readShots))

  // 'sending' is folded into 'queued', so that each try does not sort the whole log again.
  const queued = useOutbox(
    useCallback(
      (entries) =>
        entries
          .filter((entry) => entry.type === 'shot' && entry.stationId === stationId)
          .map((entry) => (entry.status === 'sending' ? { ...entry, status: 'queued' } : entry)),
      [stationId]
    )
  )
  return useMemo(() => shots && withQueuedShots(shots, queued, account.userId), [shots, queued, account.userId])
}

export function useShotActions() {
  const { outbox } = useAccount()
  const stationId = useStationData().station.id
  return {
    saveShot: (id, values, shown) => outbox.saveShot({ id, stationId, shot: shotSchema.parse(values), shown }),
    deleteShot: (shot) => outbox.deleteShot({ id: shot.id, stationId, shot })
  }
}
