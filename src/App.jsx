import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { DeviceContext } from './device/DeviceContext.js'
import { i18n } from './i18n/index.js'
import { AppNavigator } from './navigation/AppNavigator.jsx'
import { CrashPanel } from './screens/components/CrashPanel.jsx'
import { LaunchCover } from './screens/components/LaunchCover.jsx'
import { StoreProvider, useSettings } from './store/index.js'
import { ThemedRoot } from './ui/index.js'

function InChosenTheme({ children }) {
  return <ThemedRoot choice={useSettings().theme}>{children}</ThemedRoot>
}

export function App({ device, apiUrl }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary FallbackComponent={CrashPanel}>
            <DeviceContext value={device}>
              <StoreProvider device={device} apiUrl={apiUrl} fallback={<LaunchCover />}>
                <InChosenTheme>
                  <AppNavigator />
                </InChosenTheme>
              </StoreProvider>
            </DeviceContext>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
