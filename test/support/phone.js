export const SMALL_PHONE = { width: 360, height: 640 }
const USUAL_PHONE = { width: 390, height: 844 }
export const TABLET = { width: 1024, height: 768 }

// As on a phone set to 200%, where icons keep their size.
const LARGE_TEXT =
  'html, input, textarea { text-size-adjust: 200% !important } [style*=MaterialDesignIcons], svg { text-size-adjust: 100% }'

const visible = (locator) => locator.filter({ visible: true })

/** The preview's phone in a browser context of its own, driven by what a user sees. */
export async function openPhone(
  browser,
  { origin, login, conditions = {}, viewport = USUAL_PHONE, hasLargeText = false, ...contextOptions }
) {
  const context = await browser.newContext({
    viewport,
    timezoneId: 'America/New_York',
    isMobile: hasLargeText,
    ...contextOptions
  })
  await context.addInitScript((initial) => (localStorage.conditions ??= JSON.stringify(initial)), conditions)
  const page = await context.newPage()
  const crashes = []
  page.on('pageerror', (error) => crashes.push(error))
  await page.goto(`${origin}/phone.html?${new URLSearchParams(login)}`)

  if (hasLargeText) await page.addStyleTag({ content: LARGE_TEXT })

  const startingWith = (name) =>
    typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w\s]/g, '\\$&')}(?!\\w)`) : name
  // A dialog comes last in the page, as does a form's main button.
  const control = (name, role = 'button') => page.getByRole(role, { name: startingWith(name) }).last()
  const box = (label) => visible(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'))).last()
  const text = (wanted) => visible(page.getByText(wanted, { exact: true })).first()

  const map = visible(page.getByTestId('map'))

  /** What a layer shows once the map is at rest: each feature's paint and properties, with its `x` and `y` on the map. */
  async function drawnOnMap(layer) {
    await page.waitForFunction((element) => element.map?.loaded(), await map.elementHandle())
    return map.evaluate(
      ({ map: drawn }, id) =>
        drawn.queryRenderedFeatures({ layers: [id] }).map(({ properties, geometry }) => ({
          ...drawn.getLayer(id).serialize().paint,
          ...properties,
          ...(geometry.type === 'Point' && drawn.project(geometry.coordinates))
        })),
      layer
    )
  }

  return {
    page,
    context,
    crashes,
    control,
    box,
    text,
    tap: (name, role) => control(name, role).click(),
    openTab: (name) => control(name, 'tab').click(),
    back: () => control('Back').click(),
    see: (wanted) => text(wanted).waitFor(),
    seeNo: (unwanted) => text(unwanted).waitFor({ state: 'detached' }),
    async fill(valuesByLabel) {
      for (const [label, value] of Object.entries(valuesByLabel)) await box(label).fill(value)
    },
    enterCode: (code) => page.getByLabel('Sign-in code').fill(code, { force: true }),
    drawnOnMap,
    async tapOnMap(layer) {
      const [{ x, y }] = await drawnOnMap(layer)
      await map.click({ position: { x, y } })
    },
    set: (changes) => page.evaluate((given) => window.conditions.set(given), changes),
    conditions: () => page.evaluate(() => window.conditions.get()),
    relaunch: () => page.reload()
  }
}
