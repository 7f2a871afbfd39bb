import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'

import { useTheme } from '../styles/index.js'

/** Always decoration: the control around it carries the label. `color` is a theme colour's name, or a colour. */
export function Icon({ name, size = 24, color = 'onSurfaceVariant' }) {
  const { colors } = useTheme()
  return <MaterialDesignIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />
}
