import { View } from 'react-native'

import { createPhoneParts } from '../../dev/standIns/phoneParts.js'
import { createManualClock } from '../support/manualClock.js'
import { createMemoryStorage } from '../support/memoryStorage.js'

// Tests read what the map was given, and call its handlers, through these props.
const BlankMap = (props) => <View testID="map" {...props} />

export function createTestDevice(conditions) {
  const secrets = new Map()
  return {
    ...createPhoneParts(conditions, createManualClock()),
    storage: createMemoryStorage(),
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => secrets.set(key, value),
      remove: async (key) => secrets.delete(key)
    },
    files: { pick: jest.fn(), share: jest.fn(), shareText: jest.fn() },
    passkeys: { isSupported: () => true, create: jest.fn(), get: jest.fn() },
    Map: conditions.get().hasMap ? BlankMap : null
  }
}
