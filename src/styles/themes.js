import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { DARK_PALETTE, LIGHT_PALETTE } from './palettes.js'

// Each weight is a font file of its own, so a weight above 400 would be faked on top of it.
const face = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
  fontWeight: '400'
})

const fonts = configureFonts({
  config: {
    default: { fontFamily: 'Roboto-Regular', fontWeight: '400', letterSpacing: 0 },
    displaySmall: face('RobotoSlab-Bold', 36, 44),
    headlineSmall: face('RobotoSlab-Medium', 22, 28),
    titleLarge: face('RobotoSlab-Medium', 20, 26),
    titleMedium: face('Roboto-Medium', 16, 22),
    titleSmall: face('RobotoSlab-Medium', 16, 22),
    bodyLarge: face('Roboto-Regular', 16, 22),
    bodyMedium: face('Roboto-Regular', 14, 19),
    bodySmall: face('Roboto-Regular', 13, 17),
    labelLarge: face('Roboto-Medium', 15, 20),
    labelMedium: face('Roboto-Medium', 13, 17, 0.5),
    figureLarge: face('RobotoMono-Bold', 42, 48, -1.5),
    figureMedium: face('RobotoMono-Bold', 22, 28, -0.5),
    figureSmall: face('RobotoMono-Medium', 16, 22, -0.3)
  }
})

const themeOn = (base, palette) => ({
  ...base,
  roundness: 2,
  fonts,
  colors: { ...base.colors, ...palette, elevation: { ...base.colors.elevation, ...palette.elevation } }
})

export const THEMES = { light: themeOn(MD3LightTheme, LIGHT_PALETTE), dark: themeOn(MD3DarkTheme, DARK_PALETTE) }
