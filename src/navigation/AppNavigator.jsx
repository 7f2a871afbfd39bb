import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useTranslation } from 'react-i18next'

import { HomeTabs } from './HomeTabs.jsx'
import { ACCOUNT_SCREENS, STATION_SCREENS } from './stackScreens.js'
import { DeliveryNews } from '../screens/components/DeliveryNews.jsx'
import { TopBar } from '../screens/components/TopBar.jsx'
import { SignInScreen } from '../screens/SignInScreen/SignInScreen.jsx'
import { StationPickerScreen } from '../screens/StationPickerScreen/StationPickerScreen.jsx'
import { useSession, useStationData } from '../store/index.js'
import { useTheme } from '../styles/index.js'

const Stack = createNativeStackNavigator()

const screensOf = (screens) =>
  Object.entries(screens).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent} />
  ))

export function AppNavigator() {
  const { t } = useTranslation()
  const { dark, colors } = useTheme()
  const { user, isExpired } = useSession()
  const station = useStationData()?.station
  const base = dark ? DarkTheme : DefaultTheme

  // A change of station starts the stack afresh, so that no screen outlives the station that it was opened for.
  return (
    <NavigationContainer
      key={station?.id}
      theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({ title: t(`screens.${route.name}`), header: (props) => <TopBar {...props} /> })}
      >
        {!user && <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />}
        {user && !station && <Stack.Screen name="StationPicker" component={StationPickerScreen} />}
        {station && <Stack.Screen name="Home" component={HomeTabs} options={{ title: station.name }} />}
        {station && screensOf(STATION_SCREENS)}
        {user && screensOf(ACCOUNT_SCREENS)}
        {isExpired && <Stack.Screen name="SignInAgain" component={SignInScreen} />}
      </Stack.Navigator>
      {user && <DeliveryNews />}
    </NavigationContainer>
  )
}
