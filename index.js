import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import app from './app.json'
import { App } from './src/App.jsx'
import { createDevice } from './src/device/createDevice.js'

// Both are written into the bundle when it is built.
const apiUrl = process.env.MASTLINE_API_URL
const mapboxToken = process.env.MASTLINE_MAPBOX_TOKEN

const device = createDevice({ apiUrl, mapboxToken })
const Mastline = () => createElement(App, { device, apiUrl })

AppRegistry.registerComponent(app.name, () => Mastline)
