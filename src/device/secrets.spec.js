import { secrets } from './secrets.js'

const mockKeychain = new Map()
jest.mock('expo-modules-core', () => ({
  requireNativeModule: () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key)
  })
}))

test('a secret stays on this device until it is removed', async () => {
  const key = 'session.6f1c2a54-8d0e-4b7a-9c33-0a5e7d1b2c44'
  await secrets.set(key, 'token')
  expect(await secrets.get(key)).toBe('token')
  expect(mockKeychain.get(key).keychainAccessible).toBe('this device only')

  await secrets.remove(key)
  expect(await secrets.get(key)).toBeNull()
})
