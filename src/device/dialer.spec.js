import { Linking } from 'react-native'

import { dialer } from './dialer.js'

const NUMBER = '+12155550142'

function failToOpen({ hasDialer }) {
  Linking.openURL.mockRejectedValueOnce(new Error(`Unable to open URL: tel:${NUMBER}`))
  Linking.canOpenURL.mockResolvedValueOnce(hasDialer)
}

test('opens the dialer with the number', async () => {
  await dialer.call(NUMBER)
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12155550142')
})

test('rejects on a device that cannot dial', async () => {
  failToOpen({ hasDialer: false })
  await expect(dialer.call(NUMBER)).rejects.toThrow('Unable to open')
})

test('a call that the user cancels is no failure', async () => {
  failToOpen({ hasDialer: true })
  await expect(dialer.call(NUMBER)).resolves.toBeUndefined()
})
