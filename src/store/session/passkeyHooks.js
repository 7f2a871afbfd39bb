import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useAccount, useAppStore } from '../contexts.js'
import { selectionSlice } from '../selection/selectionSlice.js'

const PASSKEYS = '/auth/passkey/credentials'

export function usePasskeyList() {
  const { userId, api } = useAccount()
  return useQuery({ queryKey: [userId, 'passkeys'], queryFn: async () => (await api.get(PASSKEYS)).items })
}

export function usePasskeyActions() {
  const { userId, api } = useAccount()
  const { device } = useAppStore()
  const queryClient = useQueryClient()
  const reload = () => queryClient.invalidateQueries({ queryKey: [userId, 'passkeys'] })

  return {
    /** Resolves with false when the user backs out. */
    async addPasskey() {
      const credential = await device.passkeys.create(await api.post('/auth/passkey/registration'))
      if (credential) await api.post(PASSKEYS, credential).then(reload)
      return Boolean(credential)
    },
    removePasskey: (id) => api.delete(`${PASSKEYS}/${id}`).then(reload)
  }
}

/** True for the first component that asks after a user's first code sign-in on this phone, and never again. */
export function usePasskeyOffer() {
  const dispatch = useDispatch()
  const { userId } = useAccount()
  const [isDue] = useState(
    useSelector(({ session, selection }) => session.signedInWith === 'code' && !selection[userId]?.wasOfferedPasskey)
  )
  useEffect(() => {
    if (isDue) dispatch(selectionSlice.actions.passkeyOffered(userId))
  }, [isDue, dispatch, userId])
  return isDue
}
