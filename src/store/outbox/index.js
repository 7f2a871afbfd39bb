import { useQuery } from '@tanstack/react-query'

import { useAccount } from '../contexts.js'
import { localQuery } from '../queries.js'

/** This user's outbox entries, oldest first, or what `select` makes of them. */
export function useOutbox(select) {
  const account = useAccount()
  const { list } = account.outbox
  return useQuery({ ...localQuery(account, ['outbox'], list), initialData: list, structuralSharing: true, select }).data
}

function countUnsent(entries) {
  const failed = entries.filter(({ status }) => status === 'failed').length
  return { failed, unsent: entries.filter(({ status }) => status !== 'sent').length }
}

export const useUnsentCounts = () => useOutbox(countUnsent)

export const useOutboxActions = () => useAccount().outbox
