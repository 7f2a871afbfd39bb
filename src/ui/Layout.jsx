import { Children } from 'react'
import { StyleSheet, View } from 'react-native'

import { step } from '../styles/index.js'

export const Fill = ({ style, ...props }) => <View {...props} style={[styles.fill, style]} />

/** Children one above another, evenly spaced. `isInset` adds the page's margins. */
export const Stack = ({ isInset, style, ...props }) => (
  <View {...props} style={[styles.stack, isInset && styles.inset, style]} />
)

/** Children side by side, moving to a new line when there is no room. */
export const Wrap = ({ style, ...props }) => <View {...props} style={[styles.wrap, style]} />

/** Like Wrap, with the children stretched to fill each line. */
export const Spread = ({ children, style }) => (
  <Wrap style={style}>{Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}</Wrap>
)

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: step(2) },
  inset: { padding: step(2) },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: step(1) },
  share: { flexGrow: 1, maxWidth: '100%' }
})
