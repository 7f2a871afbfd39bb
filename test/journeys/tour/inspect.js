import axe from 'axe-core'

// Runs in the page.
function layoutFaults() {
  const isOnScreen = (element) => {
    const { left, right } = element.getBoundingClientRect()
    return element.checkVisibility() && !element.closest('[aria-hidden=true]') && right > 0 && left < innerWidth
  }
  const shown = (selector) => [...document.querySelectorAll(selector)].filter(isOnScreen)
  const nameOf = (element) => element.ariaLabel ?? element.textContent

  const small = shown('button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]').filter(
    ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48
  )
  const clipped = shown('[dir=auto]:not(input, textarea)').filter((text) => {
    const { textOverflow, position } = getComputedStyle(text)
    const isMeantToEnd = textOverflow === 'ellipsis' || position === 'absolute'
    return (
      !isMeantToEnd && (text.scrollWidth > text.clientWidth + 2 || text.getBoundingClientRect().right > innerWidth + 1)
    )
  })
  return [
    ...small.map((target) => `under 48 dp: ${nameOf(target)}`),
    ...clipped.map((text) => `clipped: ${nameOf(text)}`)
  ]
}

// Runs in the page.
async function accessFaults() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] })
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`)
    )
}

// Runs in the page. Text that is fading in has too little contrast, and a tab that is sliding in is clipped.
const comeToRest = () =>
  new Promise((resolve) => {
    // A spinner never rests.
    setTimeout(resolve, 2000)
    let timer = setTimeout(resolve, 150)
    new MutationObserver(() => {
      clearTimeout(timer)
      timer = setTimeout(resolve, 150)
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] })
  })

/** What is wrong with the screen as it stands: small targets, clipped text, and axe-core's serious findings. */
export async function inspect(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source)
  await page.evaluate(comeToRest)
  return [...(await page.evaluate(layoutFaults)), ...(await page.evaluate(accessFaults))]
}
