import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { settingsSlice } from './settingsSlice.js'

export const useSettings = () => useSelector((state) => state.settings)

export function useChangeSettings() {
  const dispatch = useDispatch()
  return useCallback((changes) => dispatch(settingsSlice.actions.changed(changes)), [dispatch])
}
