import { useQuery } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { useSelector } from 'react-redux'

import { StationContext, useAccount, useAppStore } from '../contexts.js'
import { setupQuery } from '../queries.js'
import { pullQuery, useStationList } from './index.js'
import { useSession } from '../session/index.js'

// A second short of the promised 15, which leaves time for the request.
const POLL_MS = 14_000

/** Provides the open station, and for as long as there is one, keeps it in sync and follows the truck's position. */
export function OpenStationProvider({ children }) {
  const { positionTracker } = useAppStore()
  const account = useAccount()
  const { isExpired } = useSession()
  const stationId = useSelector((state) => state.selection[account.userId]?.stationId)
  const sync = useStationList().some(({ id }) => id === stationId) ? account.stations.get(stationId) : undefined
  const { data } = useQuery(setupQuery(account, stationId))
  const open = useMemo(() => (sync && data ? { sync, data } : null), [sync, data])
  const isOpen = open !== null

  useQuery({
    ...pullQuery(account.userId, sync),
    enabled: isOpen && !isExpired,
    refetchInterval: POLL_MS,
    refetchOnReconnect: 'always',
    notifyOnChangeProps: []
  })
  useEffect(() => {
    if (!isOpen) return positionTracker.stop()
    positionTracker.start()
    return positionTracker.stop
  }, [isOpen, positionTracker])

  return <StationContext value={open}>{children}</StationContext>
}
