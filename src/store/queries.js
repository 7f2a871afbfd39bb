import { QueryClient } from '@tanstack/react-query'

// Requests are always tried, since the phone's own idea of being offline can be wrong.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        gcTime: 0,
        retry: (failures, error) => failures < 2 && error.code === 'internal'
      },
      mutations: { networkMode: 'always', gcTime: 0 }
    }
  })

/** A read of the phone's own copy. The first part of `key` is the topic whose changes make it read again. */
export const localQuery = (account, key, read) => ({
  queryKey: [account.userId, ...key],
  queryFn: () => read(),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
  throwOnError: true
})

export const setupQuery = (account, stationId) =>
  localQuery(account, ['setup', stationId], () => account.stations.get(stationId)?.readSetup() ?? null)
