import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { formatPhone } from '@mastline/core'

import { useDevice } from '../../../device/DeviceContext.js'
import { step } from '../../../styles/index.js'
import { Button, usePrompts } from '../../../ui/index.js'

export function AimActions({ phone, hasFigures }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { dialer } = useDevice()
  const { ask } = usePrompts()

  const call = () =>
    dialer
      .call(phone)
      .catch(() => ask({ title: t('aim.cannotCall'), text: t('aim.cannotCallText', { phone: formatPhone(phone) }) }))

  return (
    <View style={styles.row}>
      <Button
        icon="email-fast-outline"
        label={t('screens.Notify')}
        disabled={!hasFigures}
        onPress={() => navigation.navigate('Notify')}
        style={styles.action}
      />
      <Button
        kind="tonal"
        icon="phone-outline"
        label={t('aim.call')}
        disabled={!phone}
        onPress={call}
        style={styles.action}
      />
      <Button
        kind="tonal"
        icon="playlist-edit"
        label={t('screens.LogShot')}
        disabled={!hasFigures}
        onPress={() => navigation.navigate('LogShot')}
        style={styles.action}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: step(1) },
  action: { flex: 1, flexDirection: 'column', minHeight: step(7), paddingHorizontal: step(0.5) }
})
