import { configureStore } from '@reduxjs/toolkit'
import { focusManager, onlineManager } from '@tanstack/react-query'

import { connectionSlice } from './connection/connectionSlice.js'
import { createPositionTracker } from './position/positionTracker.js'
import { createQueryClient } from './queries.js'
import { selectionSlice } from './selection/selectionSlice.js'
import { createSession, USER_KEY } from './session/createSession.js'
import { sessionSlice } from './session/sessionSlice.js'
import { settingsSlice } from './settings/settingsSlice.js'
import { readValues, storageKey, writeValues } from './storage.js'

const CHOICES_KEY = storageKey('choices')
const SLICES = [connectionSlice, selectionSlice, sessionSlice, settingsSlice]

function createRedux(storage, choices) {
  const redux = configureStore({
    reducer: Object.fromEntries(SLICES.map(({ name, reducer }) => [name, reducer])),
    preloadedState: {
      settings: { ...settingsSlice.getInitialState(), ...choices?.settings },
      selection: choices?.selection
    }
  })
  redux.dispatch(selectionSlice.actions.launched())

  let saved = redux.getState()
  redux.subscribe(() => {
    const { settings, selection } = redux.getState()
    if (settings === saved.settings && selection === saved.selection) return
    saved = { settings, selection }
    // A choice that cannot be stored still holds for this launch, and is tried again with the next change of state.
    writeValues(storage, { [CHOICES_KEY]: saved }).catch(() => (saved = {}))
  })
  return redux
}

/** Reads all that the first screen needs from the phone itself. Nothing here waits on the network. */
export async function openStore({ device, apiUrl }) {
  const [user, choices] = await readValues(device.storage, [USER_KEY, CHOICES_KEY])
  const redux = createRedux(device.storage, choices)
  const queryClient = createQueryClient()
  const session = createSession({ device, apiUrl, redux, queryClient })
  if (user) await session.restore(user)

  const positionTracker = createPositionTracker(device)
  // The first fix is the longest wait of a launch, so it starts before anything is drawn.
  if (redux.getState().selection[user?.id]?.stationId) positionTracker.start()

  const stopFollowingNetwork = device.network.watch((isOnline) => {
    redux.dispatch(connectionSlice.actions.observed(isOnline))
    onlineManager.setOnline(isOnline)
    if (isOnline) session.account()?.outbox.nudge()
  })
  const stopFollowingLifecycle = device.lifecycle.watch((isInFront) => {
    focusManager.setFocused(isInFront)
    if (isInFront) session.account()?.outbox.nudge()
  })

  return {
    device,
    redux,
    queryClient,
    session,
    positionTracker,
    close() {
      positionTracker.stop()
      stopFollowingNetwork()
      stopFollowingLifecycle()
      session.account()?.outbox.pause()
    }
  }
}
