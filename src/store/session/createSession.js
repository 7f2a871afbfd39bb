import { createApi } from '../../api/index.js'
import { connectionSlice } from '../connection/connectionSlice.js'
import { openOutbox } from '../outbox/openOutbox.js'
import { setupQuery } from '../queries.js'
import { selectionSlice } from '../selection/selectionSlice.js'
import { openStations } from '../stations/openStations.js'
import { storageKey, writeValues } from '../storage.js'
import { sessionSlice } from './sessionSlice.js'

export const USER_KEY = storageKey('user')

// Kept by user, so that a crash while switching users cannot send one's queue with another's token.
const tokenKey = (userId) => `session.${userId}`

/** Signing in and out, and the signed-in user's stations and outbox. */
export function createSession({ device: { storage, secrets, clock, passkeys }, apiUrl, redux, queryClient }) {
  const { started, renamed, expired, ended } = sessionSlice.actions
  const noteReach = (error) => redux.dispatch(connectionSlice.actions.observed(error?.code !== 'unreachable'))
  const openApi = createApi({ baseUrl: apiUrl, clock, onSettled: noteReach })
  let account = null

  async function openAccount(userId) {
    const opened = { userId, token: null }
    const api = createApi({
      baseUrl: apiUrl,
      clock,
      getToken: async () => (opened.token ??= await secrets.get(tokenKey(userId))),
      onSettled(error, token) {
        noteReach(error)
        if (error?.code !== 'signed_out' || account !== opened || token !== opened.token) return
        opened.outbox.pause()
        redux.dispatch(expired())
      }
    })
    const onChange = (topic) => queryClient.invalidateQueries({ queryKey: [userId, topic], refetchType: 'all' })
    const stations = await openStations({ storage, api, userId, onChange })
    Object.assign(opened, { api, stations })

    const [outbox] = await Promise.all([
      openOutbox({ storage, api, clock, stations, userId, onChange }),
      queryClient.fetchQuery(setupQuery(opened, redux.getState().selection[userId]?.stationId))
    ])
    return Object.assign(opened, { outbox })
  }

  async function start({ user, token = null }, signedInWith = null) {
    if (account?.userId !== user.id) account = await openAccount(user.id)
    account.token = token
    account.outbox.resume()
    redux.dispatch(started({ user, signedInWith }))
  }

  /** Leaves only the outbox on the phone, which no other user can see or send. */
  async function end() {
    const { userId, outbox, stations } = account
    outbox.pause()
    await storage.removeMany([USER_KEY])
    account = null
    redux.dispatch(ended())
    await Promise.all([secrets.remove(tokenKey(userId)), stations.eraseAll()])
    queryClient.removeQueries({ queryKey: [userId] })
  }

  async function signIn({ token, user }, signedInWith) {
    if (account && account.userId !== user.id) await end()
    await secrets.set(tokenKey(user.id), token)
    await writeValues(storage, { [USER_KEY]: user })
    await start({ user, token }, signedInWith)
  }

  return {
    account: () => account,

    restore: (user) => start({ user }),

    requestCode: (email) => openApi.post('/auth/code/request', { email }),

    verifyCode: async (email, code) => signIn(await openApi.post('/auth/code/verify', { email, code }), 'code'),

    /** Resolves with false when the user backs out. */
    async signInWithPasskey() {
      const credential = await passkeys.get(await openApi.post('/auth/passkey/request'))
      if (credential) await signIn(await openApi.post('/auth/passkey/verify', credential), 'passkey')
      return Boolean(credential)
    },

    async rename(displayName) {
      const user = await account.api.patch('/me', { displayName })
      await writeValues(storage, { [USER_KEY]: user })
      redux.dispatch(renamed(user))
    },

    async signOut() {
      // Signing out must work with no signal. The token then lapses on the server, and is gone from the phone.
      account.api.delete('/auth/session').catch(() => {})
      await end()
    },

    async deleteAccount() {
      const { userId, api, outbox } = account
      await api.delete('/me')
      await outbox.eraseAll()
      await end()
      redux.dispatch(selectionSlice.actions.userForgotten(userId))
    }
  }
}
