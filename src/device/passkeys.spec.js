import { NativeModules, Platform } from 'react-native'

import { passkeys } from './passkeys.js'

jest.mock('react-native-passkey', () => {
  require('react-native').NativeModules.Passkey = { create: jest.fn(), get: jest.fn() }
  return jest.requireActual('react-native-passkey')
})

const OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'mastline.example' }
const CREDENTIAL = { id: 'a2V5', rawId: 'a2V5', type: 'public-key', response: { clientDataJSON: 'e30' } }

const systemVersion = jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.2')

describe.each(['create', 'get'])('%s', (action) => {
  const prompt = NativeModules.Passkey[action]

  test.each([
    ['an object', CREDENTIAL],
    ['JSON', JSON.stringify(CREDENTIAL)]
  ])('returns a credential that arrives as %s', async (_form, answer) => {
    prompt.mockResolvedValue(answer)
    expect(await passkeys[action](OPTIONS)).toEqual({ ...CREDENTIAL, clientExtensionResults: {} })
    expect(JSON.parse(prompt.mock.lastCall[0])).toMatchObject(OPTIONS)
  })

  test.each(['UserCancelled', 'NoCredentials'])('returns null on %s', async (code) => {
    prompt.mockRejectedValue({ code, message: code })
    expect(await passkeys[action](OPTIONS)).toBeNull()
  })

  test('rejects with the cause of any other failure', async () => {
    prompt.mockRejectedValue({ code: 'RequestFailed', message: 'RP ID cannot be validated.' })
    await expect(passkeys[action](OPTIONS)).rejects.toThrow('RP ID cannot be validated.')
  })
})

test('Android has passkeys from version 9', () => {
  Platform.OS = 'android'
  systemVersion.mockReturnValueOnce(27).mockReturnValueOnce(28)
  expect([passkeys.isSupported(), passkeys.isSupported()]).toEqual([false, true])
})
