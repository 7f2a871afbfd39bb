import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { Dialog as PaperDialog, Portal } from 'react-native-paper'

import { Fill, Wrap } from './Layout.jsx'
import { Text } from './Text.jsx'
import { step } from '../styles/index.js'

/** Shown for as long as it is mounted. With `holdsTyping`, a stray tap outside does not close it. */
export function Dialog({ title, onClose, holdsTyping, actions, children }) {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Fill>
          <PaperDialog
            visible
            onDismiss={onClose}
            dismissable={!holdsTyping}
            dismissableBackButton
            style={styles.sheet}
          >
            <View role="dialog" aria-label={title} style={styles.inner}>
              <Text role="heading" aria-level={2} variant="headlineSmall" style={styles.title}>
                {title}
              </Text>
              {children}
              <Wrap style={styles.actions}>{actions}</Wrap>
            </View>
          </PaperDialog>
        </Fill>
      </KeyboardAvoidingView>
    </Portal>
  )
}

export const DialogBody = ({ children }) => (
  <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.body}>
    {children}
  </ScrollView>
)

const styles = StyleSheet.create({
  sheet: { width: '92%', maxWidth: step(60), maxHeight: '90%', marginHorizontal: 0, alignSelf: 'center' },
  inner: { flexShrink: 1 },
  title: { paddingHorizontal: step(3), paddingBottom: step(1.5) },
  body: { gap: step(1.5), paddingHorizontal: step(3) },
  actions: { justifyContent: 'flex-end', padding: step(2) }
})
