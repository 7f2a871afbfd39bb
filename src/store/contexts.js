import { createContext, useContext } from 'react'

export const StoreContext = createContext(null)
export const AccountContext = createContext(null)
export const StationContext = createContext(null)

export const useAppStore = () => useContext(StoreContext)

/** The signed-in user's `{ userId, api, stations, outbox }`, or null. */
export const useAccount = () => useContext(AccountContext)

/** The open station's `{ station, sites, units, recipients, people, isDownloaded }`, or undefined when none is open. */
export const useStationData = () => useContext(StationContext)?.data

/** What can be done to the open station; see stationSync.js. */
export const useStationSync = () => useContext(StationContext).sync
