import { Text as NativeText } from 'react-native'

import { useStyles } from '../styles/index.js'

/** `variant` names one of the theme's fonts, and `color` one of its colours. */
export function Text({ variant = 'bodyLarge', color = 'onSurface', style, ...props }) {
  const faces = useStyles(makeFaces)
  const inks = useStyles(makeInks)
  return <NativeText {...props} style={[faces[variant], inks[color], style]} />
}

export const Caption = (props) => <Text variant="bodyMedium" color="onSurfaceVariant" {...props} />

const makeFaces = ({ fonts }) => ({ ...fonts })

const makeInks = ({ colors: { elevation, ...colors } }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
