import { useController } from 'react-hook-form'
import { View } from 'react-native'

import { FieldNote } from './TextBox.jsx'
import { step, useStyles } from '../../styles/index.js'
import { Icon } from '../Icon.jsx'
import { Wrap } from '../Layout.jsx'
import { Caption, Text } from '../Text.jsx'
import { Touchable } from '../Touchable.jsx'

/** A few options, all in view. Each is `{ value, label, icon, color }`. */
export function Segments({ label, options, value, onChoose }) {
  const styles = useStyles(makeStyles)
  return (
    <Wrap role="radiogroup" aria-label={label}>
      {options.map(({ value: option, label: optionLabel, icon, color = 'primary' }) => {
        const isChosen = option === value
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(option)}
            style={[styles.segment, isChosen && styles[color]]}
          >
            {icon && <Icon name={icon} size={20} color={isChosen ? 'background' : color} />}
            <Text variant="labelLarge" color={isChosen ? 'background' : 'onSurface'}>
              {optionLabel}
            </Text>
          </Touchable>
        )
      })}
    </Wrap>
  )
}

/** With `isOptional`, pressing the chosen segment clears it. */
export function SegmentsField({ control, name, label, options, isOptional }) {
  const styles = useStyles(makeStyles)
  const { field, fieldState } = useController({ control, name })
  const choose = (option) => field.onChange(isOptional && option === field.value ? null : option)
  return (
    <View>
      <Caption style={styles.label}>{label}</Caption>
      <Segments label={label} options={options} value={field.value} onChoose={choose} />
      <FieldNote error={fieldState.error?.message} />
    </View>
  )
}

const filled = (color) => ({ backgroundColor: color, borderColor: color })

const makeStyles = ({ colors }) => ({
  label: { marginBottom: step(0.5) },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: step(1),
    paddingHorizontal: step(1.5),
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: step(1)
  },
  primary: filled(colors.primary),
  success: filled(colors.success),
  error: filled(colors.error)
})
