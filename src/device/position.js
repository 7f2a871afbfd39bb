import Geolocation from '@react-native-community/geolocation'
import { Linking, Platform } from 'react-native'

import { createAccessCheck } from './locationAccess.js'

const ACCESS_CHECK_MS = 2000

// By default fixes are coarse and come every 100 m, so a parked truck would get none.
const EVERY_PRECISE_FIX = { enableHighAccuracy: true, distanceFilter: 0 }

const isAndroid = () => Platform.OS === 'android'

// With no accuracy to give, iOS reports a negative one and Android 0.
const isValid = ({ coords }) => coords.accuracy > 0

function toFix({ coords, timestamp }, now) {
  // iOS opens with a cached fix, stamped by the phone's clock. Android sends only live ones, in satellite time.
  const fixedAt = isAndroid() ? now : Math.min(now, Math.round(timestamp))
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, fixedAt }
}

const openSettings = (problem) =>
  problem === 'off' && isAndroid()
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings()

export function createPosition(clock) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android'
  })
  const findProblem = createAccessCheck()
  let hadProblem = false

  /** `onProblem` gets null when the last problem is over, since the first fix can be a minute behind. */
  function watch({ onFix, onProblem }) {
    let isStopped = false
    let reportedProblem = null
    let watchId = null
    let cancelCheck

    function stopReceiver() {
      Geolocation.clearWatch(watchId)
      watchId = null
    }

    function startReceiver() {
      watchId ??= Geolocation.watchPosition(
        (reading) => isValid(reading) && onFix(toFix(reading, clock.now())),
        // Android has given up at this point, so the next check starts afresh. iOS keeps trying by itself.
        (error) => isAndroid() && error.code === error.POSITION_UNAVAILABLE && stopReceiver(),
        EVERY_PRECISE_FIX
      )
    }

    async function checkAccess() {
      const problem = await findProblem()
      if (isStopped) return
      cancelCheck = clock.after(ACCESS_CHECK_MS, checkAccess)
      if (problem) stopReceiver()
      else startReceiver()

      const isNews = problem ? problem !== reportedProblem : hadProblem
      reportedProblem = problem
      hadProblem = problem !== null
      if (isNews) onProblem(problem)
    }

    checkAccess()
    return () => {
      isStopped = true
      cancelCheck?.()
      stopReceiver()
    }
  }

  return { watch, openSettings }
}
