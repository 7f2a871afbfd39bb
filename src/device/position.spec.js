import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync
} from 'expo-location'
import { DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native'

import { clock } from './clock.js'
import { createPosition } from './position.js'

jest.mock('@react-native-community/geolocation', () => {
  const methods = ['setConfiguration', 'startObserving', 'stopObserving', 'addListener', 'removeListeners']
  require('react-native').NativeModules.RNCGeolocation = Object.fromEntries(methods.map((name) => [name, jest.fn()]))
  return jest.requireActual('@react-native-community/geolocation')
})
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn()
}))

const NOW = Date.UTC(2027, 0, 7, 18)
const PRECISE = { status: 'granted', granted: true, android: { accuracy: 'fine' } }
const DENIED = { status: 'denied', granted: false, android: { accuracy: 'none' } }

const { startObserving, stopObserving } = NativeModules.RNCGeolocation
const [onFix, onProblem] = [jest.fn(), jest.fn()]
let position, stop

const pass = (ms) => jest.advanceTimersByTimeAsync(ms)

async function watchOn(platform) {
  Platform.OS = platform
  stop = position.watch({ onFix, onProblem })
  await pass(0)
}

function sendFix({ accuracy = 5, timestamp = Date.now() } = {}) {
  const coords = { latitude: 0, longitude: -75.5, altitude: 80, accuracy, heading: -1, speed: 0 }
  DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp, mocked: false })
}

const sendError = (code) =>
  DeviceEventEmitter.emit('geolocationError', { code, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 })

beforeEach(() => {
  jest.useFakeTimers({ now: NOW }).clearAllMocks()
  hasServicesEnabledAsync.mockResolvedValue(true)
  getForegroundPermissionsAsync.mockResolvedValue(PRECISE)
  position = createPosition(clock)
})

afterEach(() => stop())

test('a parked truck keeps getting precise fixes from one watch', async () => {
  await watchOn('ios')
  await pass(120_000)
  sendFix()
  expect(startObserving.mock.calls).toEqual([[{ enableHighAccuracy: true, distanceFilter: 0 }]])
  expect(onFix.mock.calls).toEqual([[{ lat: 0, lon: -75.5, accuracyM: 5, fixedAt: NOW + 120_000 }]])
  expect(onProblem).not.toHaveBeenCalled()
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled()
})

test.each([
  ['ios', 'a cached fix keeps its age', NOW - 300_000],
  ['android', "a live fix is fresh though the phone's clock runs fast", NOW]
])('on %s %s', async (platform, _title, fixedAt) => {
  await watchOn(platform)
  sendFix({ timestamp: NOW - 300_000.25 })
  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ fixedAt }))
})

test.each([-1, 0, null])('a fix with an accuracy of %s is dropped', async (accuracy) => {
  await watchOn('ios')
  sendFix({ accuracy })
  expect(onFix).not.toHaveBeenCalled()
})

test.each([
  ['denied', true, DENIED],
  ['off', false, DENIED],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['approximate', true, { granted: true, ios: { scope: 'whenInUse', accuracy: 'reduced' } }]
])('says once that location is %s', async (problem, isOn, permission) => {
  hasServicesEnabledAsync.mockResolvedValue(isOn)
  getForegroundPermissionsAsync.mockResolvedValue(permission)
  await watchOn('android')
  await pass(10_000)
  expect(onProblem.mock.calls).toEqual([[problem]])
  expect(startObserving).not.toHaveBeenCalled()
})

test.each([
  ['refusal', DENIED, [['denied']], 0],
  ['grant', PRECISE, [], 1]
])(
  "the watch that follows Android's prompt takes its %s, and does not ask again",
  async (_title, answer, problems, starts) => {
    let closePrompt
    getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false })
    requestForegroundPermissionsAsync.mockReturnValueOnce(new Promise((resolve) => (closePrompt = resolve)))
    await watchOn('android')
    stop()
    await watchOn('android')

    getForegroundPermissionsAsync.mockResolvedValue(answer)
    closePrompt(answer)
    await pass(10_000)
    expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1)
    expect(onProblem.mock.calls).toEqual(problems)
    expect(startObserving).toHaveBeenCalledTimes(starts)
  }
)

test('notices location going off and coming back while the app stays in front', async () => {
  await watchOn('android')
  hasServicesEnabledAsync.mockResolvedValueOnce(false)
  await pass(4000)
  sendFix()
  expect(onProblem.mock.calls).toEqual([['off'], [null]])
  expect(startObserving).toHaveBeenCalledTimes(2)
  expect(onFix).toHaveBeenCalledTimes(1)
})

test.each([
  ['android', 3, 1],
  ['android', 2, 2],
  ['ios', 2, 1]
])('on %s error %i is no problem, and fixes go on', async (platform, code, starts) => {
  await watchOn(platform)
  sendError(code)
  await pass(2000)
  sendFix()
  expect(onProblem).not.toHaveBeenCalled()
  expect(onFix).toHaveBeenCalledTimes(1)
  expect(startObserving).toHaveBeenCalledTimes(starts)
})

test('stopping turns the receiver off and leaves nothing running', async () => {
  await watchOn('ios')
  stop()
  sendFix()
  expect(stopObserving).toHaveBeenCalledTimes(1)
  expect(onFix).not.toHaveBeenCalled()
  expect(jest.getTimerCount()).toBe(0)
})

test("opens Android's location switch when that is off, else the app's settings", async () => {
  await watchOn('android')
  position.openSettings('off')
  position.openSettings('denied')
  expect(Linking.sendIntent.mock.calls).toEqual([['android.settings.LOCATION_SOURCE_SETTINGS']])
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})
