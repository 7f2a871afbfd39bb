import { View } from 'react-native'

import { Icon } from './Icon.jsx'
import { Caption, Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'
import { step, useStyles } from '../styles/index.js'

/** A flat list row. `warning` is a line that needs attention, `count` shows in a pill, and `end` closes the row. */
export function Row({ icon, iconColor, title, detail, warning, count, end, children, style, ...touch }) {
  const styles = useStyles(makeStyles)
  const Frame = touch.onPress ? Touchable : View

  return (
    <Frame {...touch} style={[styles.row, style]}>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.words}>
        <Text variant="titleMedium">{title}</Text>
        {Boolean(detail) && <Caption>{detail}</Caption>}
        {children}
        {Boolean(warning) && <Warning text={warning} />}
      </View>
      {count !== undefined && (
        <View style={styles.pill}>
          <Text variant="figureSmall" color="onPrimaryContainer">
            {count}
          </Text>
        </View>
      )}
      {end}
    </Frame>
  )
}

export function Warning({ text, color = 'warning' }) {
  const styles = useStyles(makeStyles)
  return (
    <View style={styles.warning}>
      <Icon name="alert-outline" size={17} color={color} />
      <Caption color={color} style={styles.words}>
        {text}
      </Caption>
    </View>
  )
}

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked']
}

/** `role` is 'radio' or 'checkbox'. */
export const ChoiceRow = ({ role, isChosen, ...row }) => (
  <Row
    {...row}
    role={role}
    aria-checked={isChosen}
    icon={MARKS[role][Number(isChosen)]}
    iconColor={isChosen ? 'primary' : undefined}
  />
)

export function SectionHeading({ title }) {
  const styles = useStyles(makeStyles)
  return (
    <Text role="heading" aria-level={2} variant="titleSmall" color="primary" style={styles.heading}>
      {title}
    </Text>
  )
}

/** The parts of a row's detail line that are present. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ')

const makeStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: step(2),
    minHeight: step(8),
    paddingHorizontal: step(2),
    paddingVertical: step(1),
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant
  },
  words: { flex: 1, gap: 2 },
  warning: { flexDirection: 'row', gap: step(0.5) },
  pill: {
    minWidth: step(4.5),
    alignItems: 'center',
    paddingHorizontal: step(1),
    paddingVertical: 2,
    borderRadius: step(3),
    backgroundColor: colors.primaryContainer
  },
  heading: { paddingHorizontal: step(2), paddingTop: step(2.5), paddingBottom: step(0.5) }
})
