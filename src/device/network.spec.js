import { DeviceEventEmitter } from 'react-native'

import { createNetwork } from './network.js'

jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'unknown', isConnected: false }),
    addListener: jest.fn(),
    removeListeners: jest.fn()
  }
  return jest.requireActual('@react-native-community/netinfo')
})

const fetched = jest.spyOn(globalThis, 'fetch')
let isOnline, stop

function connectTo(type, more) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected: type !== 'none', ...more })
  return jest.advanceTimersByTimeAsync(0)
}

beforeEach(() => {
  jest.useFakeTimers()
  fetched.mockClear().mockResolvedValue({ status: 200 })
  stop = createNetwork('https://mastline.example').watch((latest) => (isOnline = latest))
  return jest.advanceTimersByTimeAsync(0)
})

afterEach(() => stop())

test('an unknown connection counts as online, and none as offline', async () => {
  expect(isOnline).toBe(true)
  await connectTo('none')
  expect(isOnline).toBe(false)
})

test('asks only our own server, even where Android sees no internet', async () => {
  await connectTo('vpn', { isInternetReachable: false })
  expect(fetched.mock.calls.map(([url]) => url)).toEqual(['https://mastline.example/health'])
  expect(isOnline).toBe(true)
})

test('is offline on a network that does not reach the server, until it does', async () => {
  fetched.mockRejectedValueOnce(new TypeError('Network request failed'))
  await connectTo('wifi')
  expect(isOnline).toBe(false)
  await jest.advanceTimersByTimeAsync(5000)
  expect(isOnline).toBe(true)
})
