import { createSlice } from '@reduxjs/toolkit'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { distanceUnit: 'km', heightUnit: 'm', theme: 'system' },
  reducers: { changed: (settings, { payload }) => ({ ...settings, ...payload }) }
})
