import { useSelector } from 'react-redux'

import { useAppStore } from '../contexts.js'

export * from './passkeyHooks.js'

export const useSession = () => useSelector((state) => state.session)

export const useSessionActions = () => useAppStore().session
