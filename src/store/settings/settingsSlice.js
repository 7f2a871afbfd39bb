import { createSlice } from '@reduxjs/toolkit'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { distanceUnit: 'km', heightUnit: 'm', theme: 'system', phoneCountry: null },
  reducers: { changed: (settings, { payload }) => ({ ...settings, ...payload }) }
})
