import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { formatBearing, formatDistance, formatPosition, formatSpan, isTyped } from '@mastline/core'

import { formatMoment } from './times.js'
import { useSettings } from '../../store/index.js'
import { step } from '../../styles/index.js'
import { Caption, Text } from '../../ui/index.js'

/** Where and when a shot was, then any `more`, each a `[label, value]` that is left out when it has no value. */
export function ShotFacts({ shot, more = [] }) {
  const { t } = useTranslation()
  const { distanceUnit } = useSettings()

  const facts = [
    [t('shots.time'), formatMoment(shot.takenAt)],
    [isTyped(shot) ? t('position.typed') : t('fields.position'), formatPosition(shot)],
    [t('aim.accuracy'), !isTyped(shot) && `± ${formatSpan(shot.accuracyM, distanceUnit)}`],
    [t('shots.bearing'), shot.bearingTrueDeg !== null && `${formatBearing(shot.bearingTrueDeg)} ${t('aim.true')}`],
    [t('aim.distance'), formatDistance(shot.distanceM, distanceUnit)],
    ...more
  ]

  return (
    <View style={styles.facts}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <Caption style={styles.label}>{label}</Caption>
            <Text style={styles.value}>{value}</Text>
          </View>
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { gap: step(0.5) },
  fact: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: step(1) },
  label: { minWidth: step(12.5) },
  value: { maxWidth: '100%' }
})
