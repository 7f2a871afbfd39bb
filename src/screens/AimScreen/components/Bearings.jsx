import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { bearingDigits, formatBearing, formatUncertainty } from '@mastline/core'

import { step, useStyles } from '../../../styles/index.js'
import { Caption, Text } from '../../../ui/index.js'

function sentenceFor(key, { trueDeg, magneticDeg }, uncertaintyDeg, t) {
  const parts = [
    t('aim.spoken.true', { degrees: bearingDigits(trueDeg) }),
    magneticDeg !== null && t('aim.spoken.magnetic', { degrees: bearingDigits(magneticDeg) }),
    uncertaintyDeg && t('aim.spoken.uncertainty', { count: Math.round(uncertaintyDeg) })
  ]
  return t(`aim.spoken.ends.${key}`, { direction: parts.filter(Boolean).join(', ') })
}

function End({ end, direction, uncertaintyDeg }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  return (
    <View accessible role="group" aria-label={sentenceFor(end, direction, uncertaintyDeg, t)} style={styles.end}>
      <View style={styles.line}>
        <Text variant="titleSmall" color="primary">
          {t(`aim.ends.${end}.who`)}
        </Text>
        <Caption>{t(`aim.ends.${end}.what`)}</Caption>
        {uncertaintyDeg && (
          <Text variant="labelLarge" color="warning">
            {formatUncertainty(uncertaintyDeg)}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <Text variant="figureLarge" maxFontSizeMultiplier={2}>
          {formatBearing(direction.trueDeg)}
        </Text>
        <Caption style={styles.underDegreeSign}>{t('aim.true')}</Caption>
      </View>
      <Marked variant="figureMedium" degrees={direction.magneticDeg} north={t('aim.magnetic')} />
    </View>
  )
}

function Marked({ variant, degrees, north }) {
  const styles = useStyles(makeStyles)
  if (degrees === null) return null
  return (
    <View style={[styles.line, styles.marked]}>
      <Text variant={variant}>{formatBearing(degrees)}</Text>
      <Caption>{north}</Caption>
    </View>
  )
}

function ExactFromSite({ direction }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  return (
    <View
      accessible
      role="group"
      aria-label={sentenceFor('exact', direction, null, t)}
      style={[styles.line, styles.exact]}
    >
      <Caption>{t('aim.exactFromSite')}</Caption>
      <Marked variant="figureSmall" degrees={direction.trueDeg} north={t('aim.true')} />
      <Marked variant="figureSmall" degrees={direction.magneticDeg} north={t('aim.magnetic')} />
    </View>
  )
}

export function Bearings({ reading: { bearing, reciprocal, exactFromSite, uncertaintyDeg } }) {
  const styles = useStyles(makeStyles)
  return (
    <View style={styles.ends}>
      <End end="truck" direction={bearing} uncertaintyDeg={uncertaintyDeg} />
      <End end="site" direction={reciprocal} uncertaintyDeg={uncertaintyDeg} />
      {exactFromSite && <ExactFromSite direction={exactFromSite} />}
    </View>
  )
}

const makeStyles = ({ colors }) => ({
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: step(0.5),
    paddingTop: step(1),
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant
  },
  end: { flexGrow: 1, minWidth: '50%', maxWidth: '100%' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: step(0.75) },
  marked: { columnGap: 2 },
  underDegreeSign: { marginLeft: -step(3) },
  exact: { width: '100%', columnGap: step(1.5) }
})
