import { requireNativeModule } from 'expo-modules-core'
import { DeviceEventEmitter, Dimensions } from 'react-native'

import { compass } from './compass.js'

jest.mock('expo', () => ({ createPermissionHook: jest.fn() }))
jest.mock('expo-modules-core', () => {
  const { DeviceEventEmitter: events, Platform } = require('react-native')
  const location = {
    addListener: (name, listener) => events.addListener(name, listener),
    getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
    removeWatchAsync: jest.fn(),
    watchDeviceHeading: jest.fn()
  }
  return { createPermissionHook: jest.fn(), Platform, requireNativeModule: () => location }
})

const { getForegroundPermissionsAsync, removeWatchAsync, watchDeviceHeading } = requireNativeModule('ExpoLocation')
const listener = jest.fn()
let stop

const settle = () => new Promise(setImmediate)

const setScreen = (width, height) => Dimensions.set({ window: { width, height }, screen: { width, height } })

function watch() {
  stop = compass.watch(listener)
  return settle()
}

function sendHeading(changes) {
  const heading = { magHeading: 102, trueHeading: 90, accuracy: 3, ...changes }
  DeviceEventEmitter.emit('Expo.headingChanged', { watchId: watchDeviceHeading.mock.lastCall[0], heading })
}

beforeEach(() => {
  jest.clearAllMocks()
  setScreen(390, 844)
})

afterEach(() => {
  stop()
  return settle()
})

test.each([90, -1, -7.5])('reports the magnetic heading when the true one is given as %d', async (trueHeading) => {
  await watch()
  sendHeading({ trueHeading })
  expect(listener.mock.calls).toEqual([[{ headingDeg: 102, north: 'magnetic', isPoor: false }]])
})

test('north is a heading, and a negative one is not', async () => {
  await watch()
  for (const magHeading of [-1, 0]) sendHeading({ magHeading })
  expect(listener.mock.calls.map(([{ headingDeg }]) => headingDeg)).toEqual([0])
})

test('the two lowest grades of accuracy are poor', async () => {
  await watch()
  for (const accuracy of [0, 1, 2, 3]) sendHeading({ accuracy })
  expect(listener.mock.calls.map(([{ isPoor }]) => isPoor)).toEqual([true, true, false, false])
})

test('leaves the sensor off without location permission', async () => {
  getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false })
  await watch()
  expect(watchDeviceHeading).not.toHaveBeenCalled()
})

test.each([
  [800, 1280],
  [1280, 800],
  [844, 390]
])("leaves the sensor off on a %i × %i screen, whose top may not be the sensor's", async (width, height) => {
  setScreen(width, height)
  await watch()
  expect(watchDeviceHeading).not.toHaveBeenCalled()
})

test('readings turn poor when a phone is unfolded', async () => {
  await watch()
  setScreen(840, 700)
  sendHeading()
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isPoor: true }))
})

test('a watch that is stopped while it starts still releases the sensor', async () => {
  const starting = watch()
  stop()
  await starting
  sendHeading()
  expect(removeWatchAsync).toHaveBeenCalledWith(...watchDeviceHeading.mock.lastCall)
  expect(listener).not.toHaveBeenCalled()
})
