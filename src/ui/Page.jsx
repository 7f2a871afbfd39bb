import { useState } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { READING_COLUMN, step, useStyles } from '../styles/index.js'

/** A screen's body: clear of the home bar and the keyboard, with `footer` pinned at its foot. */
export function Page({ children, footer }) {
  const styles = useStyles(makeStyles)
  const { bottom, left, right } = useSafeAreaInsets()
  const frame = useSafeAreaFrame()
  const [height, setHeight] = useState(frame.height)

  return (
    <View style={styles.page} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frame.height - height - bottom}
        style={styles.page}
      >
        <View style={[styles.page, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
          <View style={styles.page}>{children}</View>
          {footer && (
            <View style={styles.footer}>
              <View style={styles.footerContent}>{footer}</View>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  )
}

export function Scroll(props) {
  const styles = useStyles(makeStyles)
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled} {...props} />
}

const makeStyles = ({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  scrolled: { ...READING_COLUMN, flexGrow: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  footerContent: { ...READING_COLUMN, gap: step(1), paddingHorizontal: step(2), paddingVertical: step(1) }
})
