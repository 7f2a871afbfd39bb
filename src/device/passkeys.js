import { Passkey } from 'react-native-passkey'

const NOTHING_CHOSEN = ['UserCancelled', 'NoCredentials']

async function credentialFrom(prompt) {
  try {
    // iOS leaves out the extension results when there are none.
    return { clientExtensionResults: {}, ...(await prompt) }
  } catch (failure) {
    if (NOTHING_CHOSEN.includes(failure.error)) return null
    throw new Error(failure.message, { cause: failure })
  }
}

export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: (options) => credentialFrom(Passkey.create(options)),
  get: (options) => credentialFrom(Passkey.get(options))
}
