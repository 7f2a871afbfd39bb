import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { READING_COLUMN, step, useStyles } from '../../../styles/index.js'
import { Text, Wrap } from '../../../ui/index.js'
import { MastMark } from '../../components/MastMark.jsx'

export function Masthead() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  return (
    <View style={[styles.ground, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.column}>
        <Wrap>
          <MastMark size={step(6)} />
          <Text role="heading" variant="displaySmall" color="onHeader" maxFontSizeMultiplier={1.2}>
            {t('app.name')}
          </Text>
        </Wrap>
        <Text color="onHeaderMuted" maxFontSizeMultiplier={1.2}>
          {t('app.tagline')}
        </Text>
      </View>
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  ground: { backgroundColor: colors.header, borderBottomWidth: step(0.5), borderBottomColor: colors.accent },
  column: { ...READING_COLUMN, gap: step(1), paddingHorizontal: step(2), paddingTop: step(5), paddingBottom: step(3) }
})
