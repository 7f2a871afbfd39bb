import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'

import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { step } from '../styles/index.js'

/** Says why there is nothing to show. `children` are the buttons for what to do next. */
export function EmptyState({ icon, isBusy, title, text, children }) {
  return (
    <View style={styles.centre}>
      {isBusy ? <ActivityIndicator size={40} aria-hidden /> : <Icon name={icon} size={56} color="primary" />}
      <Text role="heading" aria-level={2} variant="headlineSmall" style={styles.words}>
        {title}
      </Text>
      {Boolean(text) && (
        <Text color="onSurfaceVariant" style={styles.words}>
          {text}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

export function NoMatch({ children }) {
  const { t } = useTranslation()
  return (
    <EmptyState icon="magnify" title={t('common.noMatch')}>
      {children}
    </EmptyState>
  )
}

export function Loading() {
  const { t } = useTranslation()
  return <ActivityIndicator size={40} aria-label={t('common.loading')} style={styles.centre} />
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: step(1.5), padding: step(3) },
  words: { width: '100%', maxWidth: step(50), textAlign: 'center' },
  actions: { width: '100%', maxWidth: step(36), gap: step(1), marginTop: step(1) }
})
