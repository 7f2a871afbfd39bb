import { useState } from 'react'
import { View } from 'react-native'

import { ChoiceDialog } from './ChoiceDialog.jsx'
import { Icon } from './Icon.jsx'
import { Row } from './Row.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'
import { step, useStyles } from '../styles/index.js'

function useChoice({ title, options, value, onChoose }) {
  const [isOpen, setOpen] = useState(false)
  return {
    label: options.find((option) => option.value === value)?.label,
    open: () => setOpen(true),
    dialog: isOpen && (
      <ChoiceDialog title={title} options={options} value={value} onChoose={onChoose} onClose={() => setOpen(false)} />
    )
  }
}

/** A row that shows its value, and opens the choice of `options` when pressed. */
export function PickerRow({ icon, ...choice }) {
  const { label, open, dialog } = useChoice(choice)
  return (
    <>
      <Row icon={icon} title={choice.title} detail={label} onPress={open} />
      {dialog}
    </>
  )
}

/** Holds PickerTiles across the top of a screen. */
export function PickerBar({ children }) {
  return <View style={useStyles(makeStyles).bar}>{children}</View>
}

/** `share` is the tile's part of the bar's width. */
export function PickerTile({ title, label, share = 1, onPress }) {
  const styles = useStyles(makeStyles)
  return (
    <Touchable aria-label={`${title}: ${label}`} onPress={onPress} style={[styles.tile, { flex: share }]}>
      <View style={styles.words}>
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="titleMedium" numberOfLines={2}>
          {label}
        </Text>
      </View>
      <Icon name="menu-down" />
    </Touchable>
  )
}

export function ChoiceTile({ share, ...choice }) {
  const { label, open, dialog } = useChoice(choice)
  return (
    <>
      <PickerTile title={choice.title} label={label} share={share} onPress={open} />
      {dialog}
    </>
  )
}

const makeStyles = ({ colors }) => ({
  bar: { flexDirection: 'row', gap: 1, backgroundColor: colors.outlineVariant },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: step(2),
    paddingRight: step(0.5),
    paddingVertical: step(0.75),
    backgroundColor: colors.surfaceVariant
  },
  words: { flex: 1 }
})
