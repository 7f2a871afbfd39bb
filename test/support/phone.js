export const SMALL_PHONE = { width: 360, height: 640 }
export const USUAL_PHONE = { width: 390, height: 844 }
export const TABLET = { width: 1024, height: 768 }

const visible = (locator) => locator.filter({ visible: true })

/** The preview's phone in a browser context of its own, driven by what a user sees. */
export async function openPhone(
  browser,
  { origin, login, conditions = {}, viewport = USUAL_PHONE, ...contextOptions }
) {
  const context = await browser.newContext({ viewport, timezoneId: 'America/New_York', ...contextOptions })
  await context.addInitScript((initial) => (localStorage.conditions ??= JSON.stringify(initial)), conditions)
  const page = await context.newPage()
  const crashes = []
  page.on('pageerror', (error) => crashes.push(error))
  await page.goto(`${origin}/phone.html?${new URLSearchParams(login)}`)

  const startingWith = (name) =>
    typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w\s]/g, '\\$&')}(?!\\w)`) : name
  // A dialog comes last in the page, as does a form's main button.
  const control = (name, role = 'button') => page.getByRole(role, { name: startingWith(name) }).last()
  const box = (label) => visible(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'))).last()
  const text = (wanted) => visible(page.getByText(wanted, { exact: true })).first()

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
    set: (changes) => page.evaluate((given) => window.conditions.set(given), changes),
    conditions: () => page.evaluate(() => window.conditions.get()),
    relaunch: () => page.reload()
  }
}
