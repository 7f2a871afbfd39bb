import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync
} from 'expo-location'

/**
 * Returns a function that finds what stands in the way of a fix, or null. The geolocation library cannot say: it
 * has one error code for both 'off' and 'approximate', and on Android is silent when location is turned off.
 */
export function createAccessCheck() {
  // Android's prompt sends the app to the background and back, which starts a new watch. That must not ask again.
  let prompt = null

  async function obtainPermission() {
    const permission = await getForegroundPermissionsAsync()
    if (permission.granted) {
      // "Allow once" runs out, and then the user is asked anew.
      prompt = null
      return permission
    }
    prompt ??= Promise.allSettled([requestForegroundPermissionsAsync()])
    await prompt
    return getForegroundPermissionsAsync()
  }

  return async function findProblem() {
    // First, because iOS reports every app as denied while location is off.
    if (!(await hasServicesEnabledAsync())) return 'off'
    const { granted, android, ios } = await obtainPermission()
    if (!granted) return 'denied'
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : null
  }
}
