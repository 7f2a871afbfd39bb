import { openStore } from '../src/store/openStore.js'
import { selectionSlice } from '../src/store/selection/selectionSlice.js'

/** Leaves a device as a returning user's: signed in with a real mailed code, and with a station downloaded and open. */
export async function signInWithoutScreens(appProps, { email, code, stationId }) {
  const store = await openStore(appProps)
  try {
    await store.session.verifyCode(email, code)
    if (!stationId) return
    const { userId, stations } = store.session.account()
    await stations.refresh()
    store.redux.dispatch(selectionSlice.actions.stationOpened({ userId, stationId }))
    await stations.get(stationId).pull()
  } finally {
    store.close()
  }
}
