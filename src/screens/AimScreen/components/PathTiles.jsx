import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatDistance, formatSpan, isTyped } from '@mastline/core'

import { useChangeSettings } from '../../../store/index.js'
import { step, useStyles } from '../../../styles/index.js'
import { Caption, Icon, Text, Touchable } from '../../../ui/index.js'
import { typedAgeText } from '../../components/PositionNotices.jsx'

function Tile({ title, icon, figure, variant = 'figureMedium', color, sentence, onPress }) {
  const styles = useStyles(makeStyles)
  // Voice control finds a button by the words on it, so they lead its name.
  return (
    <Touchable aria-label={`${title}: ${figure}. ${sentence}`} onPress={onPress} style={styles.tile}>
      <View style={styles.title}>
        <Caption color={color ?? 'onSurfaceVariant'}>{title}</Caption>
        <Icon name={icon} size={18} color="primary" />
      </View>
      <Text variant={variant} color={color}>
        {figure}
      </Text>
    </Touchable>
  )
}

/** The distance, which switches units when pressed, and where the position came from, which offers to type one. */
export function PathTiles({ distanceM, distanceUnit, truck: { position, ageMs }, onType }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const changeSettings = useChangeSettings()
  const inWords = (length) => length.replace(/[a-z]+$/, (unit) => t(`aim.spoken.units.${unit}`))

  const distance = formatDistance(distanceM, distanceUnit)
  const accuracy = formatSpan(position.accuracyM, distanceUnit)
  const age = typedAgeText(ageMs, t)
  const source = isTyped(position)
    ? {
        title: t('position.typed'),
        figure: age,
        variant: 'titleLarge',
        color: 'warning',
        sentence: t('aim.spoken.typed')
      }
    : {
        title: t('aim.accuracy'),
        figure: `± ${accuracy}`,
        sentence: t('aim.spoken.accuracy', { accuracy: inWords(accuracy) })
      }

  return (
    <View style={styles.tiles}>
      <Tile
        title={t('aim.distance')}
        icon="swap-horizontal"
        figure={distance}
        sentence={t('aim.spoken.distance', { distance: inWords(distance) })}
        onPress={() => changeSettings({ distanceUnit: distanceUnit === 'km' ? 'mi' : 'km' })}
      />
      <Tile {...source} icon="pencil-outline" onPress={onType} />
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: step(0.25),
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant
  },
  tile: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingVertical: step(0.75) },
  title: { flexDirection: 'row', alignItems: 'center', gap: step(0.75) }
})
