import { createSlice } from '@reduxjs/toolkit'

const SIGNED_OUT = { user: null, isExpired: false, signedInWith: null }

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    // `signedInWith` is 'code' or 'passkey', and null for a session kept from an earlier launch.
    started: (_session, { payload }) => ({ ...SIGNED_OUT, ...payload }),
    renamed: (session, { payload: user }) => ({ ...session, user }),
    expired: (session) => ({ ...session, isExpired: true }),
    ended: () => SIGNED_OUT
  }
})
