import { createSlice } from '@reduxjs/toolkit'

/** Follows the latest evidence, whether that came from the phone's radio or from a request. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    observed(connection, { payload: isOnline }) {
      connection.isOnline = isOnline
    }
  }
})
