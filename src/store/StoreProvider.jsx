import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, useSyncExternalStore } from 'react'
import { Provider as ReduxProvider } from 'react-redux'

import { AccountContext, StoreContext } from './contexts.js'
import { openStore } from './openStore.js'
import { OpenStationProvider } from './stations/OpenStationProvider.jsx'

function AccountProvider({ store: { redux, session }, children }) {
  const account = useSyncExternalStore(redux.subscribe, session.account)
  if (!account) return children
  return (
    <AccountContext key={account.userId} value={account}>
      <OpenStationProvider>{children}</OpenStationProvider>
    </AccountContext>
  )
}

/** Shows `fallback` for the moment that it takes to read the phone's storage. */
export function StoreProvider({ device, apiUrl, fallback, children }) {
  const [{ store, error }, setOpened] = useState({})

  useEffect(() => {
    const opening = openStore({ device, apiUrl }).then(
      (opened) => ({ store: opened }),
      (failure) => ({ error: failure })
    )
    opening.then(setOpened)
    return () => void opening.then((opened) => opened.store?.close())
  }, [device, apiUrl])

  if (error) throw error
  if (!store) return fallback
  return (
    <StoreContext value={store}>
      <ReduxProvider store={store.redux}>
        <QueryClientProvider client={store.queryClient}>
          <AccountProvider store={store}>{children}</AccountProvider>
        </QueryClientProvider>
      </ReduxProvider>
    </StoreContext>
  )
}
