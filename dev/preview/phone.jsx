import './phone.css'

import { createRoot } from 'react-dom/client'

import { conditions } from './sharedConditions.js'
import { App } from '../../src/App.jsx'
import { signInWithoutScreens } from '../signInWithoutScreens.js'
import { createBrowserDevice } from '../standIns/browserDevice.js'

const appProps = { device: createBrowserDevice(conditions), apiUrl: '/api' }

const fetchOnline = window.fetch.bind(window)
window.fetch = (...request) =>
  conditions.get().isAirplaneMode ? Promise.reject(new TypeError('Network request failed')) : fetchOnline(...request)

// Journeys set the conditions through this.
window.conditions = conditions
// A phone does not gain or lose hardware while it runs.
conditions.onChange(['hasCompass', 'hasMap'], () => location.reload())

const launch = () => createRoot(document.getElementById('app')).render(<App {...appProps} />)

const login = Object.fromEntries(new URLSearchParams(location.search))
history.replaceState(null, '', location.pathname)
if (login.code) signInWithoutScreens(appProps, login).finally(launch)
else launch()
