import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MastMark } from './MastMark.jsx'
import { OutboxBadge } from './OutboxBadge.jsx'
import { step, useStyles } from '../../styles/index.js'
import { IconButton, Text } from '../../ui/index.js'

/** The one header. A first screen shows the mark, the outbox and Settings; the others a way back and their `headerRight`. */
export function TopBar({ navigation, options, back }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { top, left, right } = useSafeAreaInsets()

  return (
    <View style={[styles.ground, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.bar}>
        {back ? (
          <IconButton icon="arrow-left" color="onHeader" label={t('common.back')} onPress={() => navigation.goBack()} />
        ) : (
          <View style={styles.mark}>
            <MastMark size={step(3.5)} />
          </View>
        )}
        <Text
          role="heading"
          variant="titleLarge"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {options.title}
        </Text>
        {options.headerRight?.()}
        {!back && (
          <>
            <OutboxBadge />
            <IconButton
              icon="cog-outline"
              color="onHeader"
              label={t('screens.Settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        )}
      </View>
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  ground: { backgroundColor: colors.header },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: step(6.5), paddingHorizontal: step(0.5) },
  mark: { paddingLeft: step(1.5) },
  title: { flex: 1, paddingHorizontal: step(1) }
})
