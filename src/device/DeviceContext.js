import { createContext, useContext } from 'react'

export const DeviceContext = createContext(null)

/** The phone's parts, as handed to `<App>`. docs/architecture.md lists them. */
export const useDevice = () => useContext(DeviceContext)
