import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { arrowToward } from '@mastline/core'

import { Arrow, Lubber, Ring } from './CompassArt.jsx'
import { step, useTheme } from '../../../styles/index.js'
import { Caption, Icon, Text } from '../../../ui/index.js'
import { useTrueHeading } from '../useTrueHeading.js'

const turned = (degrees) => [StyleSheet.absoluteFill, { transform: [{ rotate: `${degrees.toFixed(2)}deg` }] }]

/** The heading lives here, so that the compass's 30 readings a second render nothing else. */
export function Compass({ bearingTrueDeg, truck, isLive }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const heading = useTrueHeading(truck, isLive)

  if (!heading) {
    return (
      <View style={styles.silent}>
        <Icon name="compass-off-outline" />
        <Caption style={styles.words}>{t('compass.silent')}</Caption>
      </View>
    )
  }

  const { rotationDeg, side } = arrowToward(bearingTrueDeg, heading.headingDeg)
  const isOnTarget = !side && !heading.isPoor
  const arrowColor = isOnTarget ? colors.success : heading.isPoor ? colors.outline : colors.primary
  return (
    <View testID="compass" style={styles.compass}>
      <View aria-hidden style={styles.dial}>
        <View style={turned(-heading.headingDeg)}>
          <Ring points={t('compass.points')} />
        </View>
        <View style={StyleSheet.absoluteFill}>
          <Lubber color={isOnTarget ? colors.success : colors.onSurface} />
        </View>
        <View testID="arrow" style={turned(rotationDeg)}>
          <Arrow color={arrowColor} />
        </View>
      </View>
      {heading.isPoor ? (
        <Text role="alert" variant="titleMedium" color="warning" style={styles.words}>
          {t('compass.poor')}
        </Text>
      ) : (
        <Text variant="titleLarge" color={isOnTarget ? 'success' : 'onSurface'} style={styles.words}>
          {side ? t(`compass.turn.${side}`, { degrees: Math.round(Math.abs(rotationDeg)) }) : t('compass.onTarget')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  compass: { flexGrow: 1, justifyContent: 'center' },
  dial: { flexGrow: 1, minHeight: step(10), maxHeight: step(48), overflow: 'hidden' },
  silent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: step(0.5), padding: step(1) },
  words: { textAlign: 'center' }
})
