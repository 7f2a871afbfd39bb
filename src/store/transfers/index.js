import { useMutation, useQuery } from '@tanstack/react-query'

import { useAccount, useStationSync } from '../contexts.js'

/** The server's reading of `source`, which is `{ id, name, content }` with a file's bytes or pasted text. */
export function useImportPreview(kind, source, options) {
  const { userId, api } = useAccount()
  const { path } = useStationSync()
  return useQuery({
    queryKey: [userId, 'preview', source.id, options],
    queryFn: () =>
      api.upload(
        `${path}/imports/preview`,
        { kind, name: source.name, options: JSON.stringify(options) },
        source.content
      ),
    // Each reading gives new rows new ids, and a retry of the save is safe only with the same ones.
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: (earlier) => earlier
  })
}

export function useFetchExport() {
  const { api } = useAccount()
  const { path } = useStationSync()
  return (kind, format) => api.download(`${path}/export`, { kind, format })
}

export function useAddressLookup() {
  const { api } = useAccount()
  return useMutation({ mutationFn: (address) => api.get('/geocode', { q: address }) })
}
