import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useDispatch } from 'react-redux'

import { useAccount, useStationSync } from '../contexts.js'
import { localQuery, setupQuery } from '../queries.js'
import { selectionSlice } from '../selection/selectionSlice.js'

/** The stations held on this phone. */
export function useStationList() {
  const account = useAccount()
  const { list } = account.stations
  return useQuery({ ...localQuery(account, ['stations'], list), initialData: list }).data
}

/** Asks the server for the user's stations while mounted. */
export function useStationListRefresh() {
  const { userId, stations } = useAccount()
  return useQuery({
    queryKey: [userId, 'refresh'],
    queryFn: () => stations.refresh().then(() => true),
    refetchOnReconnect: true
  })
}

export const pullQuery = (userId, sync) => ({
  queryKey: [userId, 'pull', sync?.path],
  queryFn: () => sync.pull().then(() => true)
})

/** How the last pull of the open station went, with `refetch` to try again. */
export const usePullStatus = () => useQuery({ ...pullQuery(useAccount().userId, useStationSync()), enabled: false })

export function useStationListActions() {
  const account = useAccount()
  const queryClient = useQueryClient()
  const dispatch = useDispatch()

  async function openStation({ id }) {
    await queryClient.fetchQuery({ ...setupQuery(account, id), staleTime: 0 })
    dispatch(selectionSlice.actions.stationOpened({ userId: account.userId, stationId: id }))
  }

  return { openStation, createStation: account.stations.create, joinStation: account.stations.join }
}
