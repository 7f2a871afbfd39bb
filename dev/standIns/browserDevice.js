import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { createPhoneParts } from './phoneParts.js'
import { clock } from '../../src/device/clock.js'
import { MapLibreMap } from '../map/MapLibreMap.jsx'

function pickFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file' })
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null))
    input.addEventListener('change', () => {
      const [file] = input.files
      resolve({ name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) })
    })
    input.click()
  })
}

async function download({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
}

async function unlessCancelled(ceremony) {
  try {
    return (await ceremony).toJSON()
  } catch (error) {
    if (error.name === 'NotAllowedError') return null
    throw error
  }
}

const passkeys = {
  isSupported: () => Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),
  create: (options) =>
    unlessCancelled(
      navigator.credentials.create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options) })
    ),
  get: (options) =>
    unlessCancelled(navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) }))
}

export const createBrowserDevice = (conditions) => ({
  ...createPhoneParts(conditions, clock),
  storage: createAsyncStorage('mastline'),
  secrets: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key)
  },
  files: { pick: pickFile, share: download, shareText: async (sharedText) => conditions.set({ sharedText }) },
  passkeys,
  Map: conditions.get().hasMap ? MapLibreMap : null
})
