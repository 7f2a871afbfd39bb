import { createSlice } from '@reduxjs/toolkit'

const ofUser = (selection, userId) => (selection[userId] ??= { picks: {} })

/** By user: the open station, and for each station the picked site and unit. */
export const selectionSlice = createSlice({
  name: 'selection',
  initialState: {},
  reducers: {
    launched(selection) {
      for (const { picks } of Object.values(selection)) {
        for (const picked of Object.values(picks)) picked.unitId = picked.defaultUnitId ?? picked.unitId
      }
    },
    stationOpened(selection, { payload: { userId, stationId } }) {
      ofUser(selection, userId).stationId = stationId
    },
    picked(selection, { payload: { userId, stationId, changes } }) {
      const { picks } = ofUser(selection, userId)
      picks[stationId] = { ...picks[stationId], ...changes }
    },
    passkeyOffered(selection, { payload: userId }) {
      ofUser(selection, userId).wasOfferedPasskey = true
    },
    userForgotten(selection, { payload: userId }) {
      delete selection[userId]
    }
  }
})
