import './phone.css'

import { createRoot } from 'react-dom/client'

import { conditions } from './sharedConditions.js'
import { App } from '../../src/App.jsx'
import { signInWithoutScreens } from '../signInWithoutScreens.js'
import { createBrowserDevice } from '../standIns/browserDevice.js'
import { fetchUnlessInAirplaneMode } from '../standIns/phoneParts.js'

const appProps = { device: createBrowserDevice(conditions), apiUrl: '/api' }

window.fetch = fetchUnlessInAirplaneMode(conditions, window.fetch.bind(window))

// Journeys set the conditions through this.
window.conditions = conditions
// A phone does not gain or lose hardware while it runs.
conditions.onChange(['hasCompass', 'hasMap'], () => location.reload())

const launch = () => createRoot(document.getElementById('app')).render(<App {...appProps} />)

const login = Object.fromEntries(new URLSearchParams(location.search))
history.replaceState(null, '', location.pathname)
if (login.code) signInWithoutScreens(appProps, login).finally(launch)
else launch()
