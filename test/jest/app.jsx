import { act, configure, fireEvent, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native'

import { createTestDevice } from './device.jsx'
import { signInWithoutScreens } from '../../dev/signInWithoutScreens.js'
import { createConditions } from '../../dev/standIns/conditions.js'
import { fetchUnlessInAirplaneMode } from '../../dev/standIns/phoneParts.js'
import { App } from '../../src/App.jsx'
import { startStandIn } from '../msw/standIn.js'

configure({ asyncUtilTimeout: 10_000 })

/** The msw stand-in of the test that is running. */
export let server
let fetchOnline

beforeEach(() => {
  server = startStandIn()
  fetchOnline = fetch
})

afterEach(() => {
  globalThis.fetch = fetchOnline
  server.close()
})

// A dialog comes last in the tree, as does a form's main button.
const control = async (name, role = 'button') => (await screen.findAllByRole(role, { name })).at(-1)
const box = async (label) => (await screen.findAllByLabelText(label)).findLast(({ type }) => type === 'TextInput')

async function tap(name, role = 'button') {
  const enabled = await screen.findAllByRole(role, { name, disabled: false })
  // The handler's promise is left alone, as it may be waiting for the answer to a dialog.
  await act(async () => void fireEvent.press(enabled.at(-1)))
}

/** Mounts the whole app on a new phone. Given `as`, which is `{ account, station }`, it starts as that returning user's. */
export async function launchApp({ as, conditions: given } = {}) {
  const conditions = createConditions(given)
  const appProps = { device: createTestDevice(conditions), apiUrl: server.url }
  if (as) await signInWithoutScreens(appProps, await server.loginFor(as))
  globalThis.fetch = fetchUnlessInAirplaneMode(conditions, fetchOnline)
  await renderAsync(<App {...appProps} />)

  return {
    device: appProps.device,
    conditions: conditions.get,
    set: (changes) => act(async () => conditions.set(changes)),
    wait: (ms) => act(() => appProps.device.clock.advance(ms)),

    control,
    box,
    tap,
    see: (text) => screen.findAllByText(text),
    seeNo: (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0)),
    hear: (sentence) => screen.findByLabelText(sentence),

    async open(tab, ...buttons) {
      await tap(tab, 'tab')
      for (const name of buttons) await tap(name)
    },

    async fill(valuesByLabel) {
      for (const [label, text] of Object.entries(valuesByLabel)) await fireEventAsync.changeText(await box(label), text)
    },

    async comeBackAfter(ms) {
      await this.set({ isInFront: false })
      await this.wait(ms)
      await this.set({ isInFront: true })
    },

    async signIn(email) {
      await this.fill({ Email: email })
      await tap('Send code')
      await this.see('Check your mail')
      await this.fill({ 'Sign-in code': server.mail.signInCodeFor(email) })
    },

    async relaunch() {
      await screen.unmountAsync()
      await renderAsync(<App {...appProps} />)
    }
  }
}

/** An admin's phone, 42.6 km west of the station's one site. */
export async function launchAtSite({ site: fields, conditions } = {}) {
  const { admin, site } = await server.stationWithSite(fields)
  return { admin, site, phone: await launchApp({ as: admin, conditions }) }
}
