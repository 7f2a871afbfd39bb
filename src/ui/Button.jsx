import { ActivityIndicator } from 'react-native-paper'

import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'
import { step, useStyles, useTheme } from '../styles/index.js'

const INKS = { filled: 'onPrimary', tonal: 'onPrimaryContainer', outlined: 'primary', text: 'primary', danger: 'error' }

/** Unlike Paper's button, this one wraps a long label instead of cutting it off. */
export function Button({ label, icon, kind = 'filled', color, isBusy, disabled, style, ...props }) {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const ink = disabled ? 'onSurfaceDisabled' : (color ?? INKS[kind])
  const isSolid = kind === 'filled' || kind === 'tonal'

  return (
    <Touchable
      {...props}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[kind], disabled && isSolid && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator size={18} color={colors[ink]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="labelLarge" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

export function IconButton({ icon, label, color, ...props }) {
  const styles = useStyles(makeStyles)
  return (
    <Touchable {...props} aria-label={label} style={styles.iconOnly}>
      <Icon name={icon} color={props.disabled ? 'onSurfaceDisabled' : color} />
    </Touchable>
  )
}

const makeStyles = ({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: step(1),
    maxWidth: '100%',
    paddingHorizontal: step(1.5),
    paddingVertical: step(0.5),
    borderRadius: step(1)
  },
  filled: { backgroundColor: colors.primary, paddingHorizontal: step(2.5) },
  tonal: { backgroundColor: colors.primaryContainer, paddingHorizontal: step(2) },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  disabled: { backgroundColor: colors.surfaceDisabled },
  label: { flexShrink: 1, textAlign: 'center' },
  iconOnly: { alignItems: 'center', justifyContent: 'center' }
})
