import './expoRuntime.js'

import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'

import { clock } from './clock.js'
import { compass } from './compass.js'
import { dialer } from './dialer.js'
import { files } from './files.js'
import { keepAwake } from './keepAwake.js'
import { lifecycle } from './lifecycle.js'
import { createMapboxMap } from './map/createMapboxMap.jsx'
import { createNetwork } from './network.js'
import { passkeys } from './passkeys.js'
import { createPosition } from './position.js'
import { secrets } from './secrets.js'

/** All that the app asks of a real phone. */
export const createDevice = ({ apiUrl, mapboxToken }) => ({
  clock,
  compass,
  dialer,
  files,
  keepAwake,
  lifecycle,
  Map: createMapboxMap(mapboxToken),
  network: createNetwork(apiUrl),
  passkeys,
  position: createPosition(clock),
  randomId: randomUUID,
  secrets,
  storage: createAsyncStorage('mastline')
})
