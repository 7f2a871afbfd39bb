import { Linking } from 'react-native'

export const dialer = {
  async call(e164) {
    const url = `tel:${e164}`
    try {
      await Linking.openURL(url)
    } catch (error) {
      // iOS also rejects when the user answers its "Call?" prompt with Cancel.
      if (!(await Linking.canOpenURL(url))) throw error
    }
  }
}
