import { DARK_PALETTE, LIGHT_PALETTE } from './palettes.js'

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

const PAGE_INKS = ['onSurface', 'onSurfaceVariant', 'primary', 'success', 'warning', 'error']

const INKS_BY_GROUND = {
  background: PAGE_INKS,
  surfaceVariant: PAGE_INKS,
  header: ['onHeader', 'onHeaderMuted'],
  accent: ['onAccent'],
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer'],
  warningContainer: ['onWarningContainer'],
  errorContainer: ['onErrorContainer'],
  inverseSurface: ['inverseOnSurface']
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE]
])('the %s palette', (_name, palette) => {
  it('gives all text 4.5:1', () => {
    const faint = Object.entries(INKS_BY_GROUND).flatMap(([ground, inks]) =>
      inks.filter((ink) => contrast(palette[ink], palette[ground]) < 4.5).map((ink) => `${ink} on ${ground}`)
    )
    expect(faint).toEqual([])
  })

  it('gives the figures, their marks and their margin 7:1', () => {
    for (const ink of ['onSurface', 'onSurfaceVariant', 'warning'])
      expect(contrast(palette[ink], palette.background)).toBeGreaterThanOrEqual(7)
  })
})
