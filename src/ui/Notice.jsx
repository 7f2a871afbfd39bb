import { View } from 'react-native'

import { Button } from './Button.jsx'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { step, useStyles } from '../styles/index.js'

const TONES = {
  info: { ink: 'onPrimaryContainer', symbol: 'information-outline' },
  warning: { ink: 'onWarningContainer', symbol: 'alert-outline' },
  error: { ink: 'onErrorContainer', symbol: 'alert-circle-outline' }
}

/** A coloured strip. `action` is `{ label, onPress }`. */
export function Notice({ tone = 'info', icon, text, action }) {
  const styles = useStyles(makeStyles)
  const { ink, symbol } = TONES[tone]

  return (
    <View role="alert" aria-live="polite" style={[styles.strip, styles[tone]]}>
      <Icon name={icon ?? symbol} size={20} color={ink} />
      <Text variant="bodyMedium" color={ink} style={styles.text}>
        {text}
      </Text>
      {action && <Button kind="text" color={ink} style={styles.action} {...action} />}
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: step(1),
    paddingHorizontal: step(1.5),
    borderRadius: step(1)
  },
  info: { backgroundColor: colors.primaryContainer },
  warning: { backgroundColor: colors.warningContainer },
  error: { backgroundColor: colors.errorContainer },
  text: { flexGrow: 1, flexBasis: step(18), paddingVertical: step(0.75) },
  action: { marginLeft: 'auto', marginRight: -step(1.5) }
})
