import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useAccount, useStationData, useStationSync } from '../contexts.js'

/** The open station's members. Only admins may ask. */
export function useMembers() {
  const { userId, api } = useAccount()
  const { path } = useStationSync()
  const { station } = useStationData()
  return useQuery({
    // The station's `updatedAt` moves whenever somebody joins or leaves.
    queryKey: [userId, 'members', station.id, station.updatedAt],
    queryFn: async () => (await api.get(`${path}/memberships`)).items,
    placeholderData: (earlier) => earlier
  })
}

export function useMemberActions() {
  const { userId, api } = useAccount()
  const { path } = useStationSync()
  const queryClient = useQueryClient()
  const reload = () => queryClient.invalidateQueries({ queryKey: [userId, 'members'] })
  return {
    changeRole: (member, role) => api.patch(`${path}/memberships/${member.id}`, { role }).then(reload),
    removeMember: (member) => api.delete(`${path}/memberships/${member.id}`).then(reload)
  }
}
