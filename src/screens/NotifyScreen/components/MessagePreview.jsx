import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { step, useStyles } from '../../../styles/index.js'
import { Text } from '../../../ui/index.js'

export function MessagePreview({ subject, body }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  return (
    <View role="group" aria-label={t('notify.preview')} style={styles.sheet}>
      <Text variant="titleMedium" style={styles.subject}>
        {subject}
      </Text>
      <Text variant="bodyMedium" style={styles.body}>
        {body}
      </Text>
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  sheet: { borderWidth: 1, borderColor: colors.outlineVariant, borderRadius: step(1), overflow: 'hidden' },
  subject: { padding: step(1.5), backgroundColor: colors.surfaceVariant },
  body: { padding: step(1.5) }
})
