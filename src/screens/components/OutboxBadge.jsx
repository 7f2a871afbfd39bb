import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsOnline, useSession, useUnsentCounts } from '../../store/index.js'
import { step, useStyles } from '../../styles/index.js'
import { dotted, IconButton, Text, Touchable } from '../../ui/index.js'

export function OutboxBadge() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const navigation = useNavigation()
  const { isExpired } = useSession()
  const isOnline = useIsOnline()
  const { unsent, failed } = useUnsentCounts()

  const open = () => navigation.navigate('Outbox')
  const status = dotted(
    isExpired ? t('outbox.signedOut') : !isOnline && t('outbox.offline'),
    failed > 0 ? t('outbox.failedCount', { count: failed }) : unsent > 0 && t('outbox.waitingCount', { count: unsent })
  )
  if (!status) return <IconButton icon="tray-arrow-up" color="onHeader" label={t('screens.Outbox')} onPress={open} />

  return (
    <Touchable aria-label={`${t('screens.Outbox')}: ${status}`} onPress={open} style={styles.target}>
      <View style={[styles.pill, failed > 0 && styles.failed]}>
        <Text variant="labelMedium" color={failed > 0 ? 'onErrorContainer' : 'onAccent'} maxFontSizeMultiplier={1.4}>
          {status}
        </Text>
      </View>
    </Touchable>
  )
}

const makeStyles = ({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '50%' },
  pill: {
    paddingHorizontal: step(1.25),
    paddingVertical: step(0.5),
    borderRadius: step(2),
    backgroundColor: colors.accent
  },
  failed: { backgroundColor: colors.errorContainer }
})
