import { Pressable } from 'react-native'

import { TOUCH_TARGET, useStyles } from '../styles/index.js'

export function Touchable({ style, ...props }) {
  const styles = useStyles(makeStyles)
  return (
    <Pressable role="button" {...props} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} />
  )
}

const makeStyles = () => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.55 }
})
