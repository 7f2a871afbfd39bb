import { useTranslation } from 'react-i18next'

import { formatSpan, isPoorAccuracy } from '@mastline/core'

import { formatDuration } from './times.js'
import { usePositionActions, useSettings } from '../../store/index.js'
import { Notice } from '../../ui/index.js'

const MINUTE_MS = 60_000

export const typedAgeText = (ageMs, t) =>
  ageMs < MINUTE_MS ? t('position.justNow') : t('position.ago', { age: formatDuration(ageMs) })

/** Every reason to doubt the truck's position. `truck` is from useTruckPosition. */
export function PositionNotices({ truck: { position, ageMs, isStale, driftM } }) {
  const { t } = useTranslation()
  const { distanceUnit } = useSettings()
  const { setTyped } = usePositionActions()
  if (!position) return null

  return (
    <>
      {isStale && (
        <Notice tone="warning" icon="clock-alert-outline" text={t('position.stale', { age: formatDuration(ageMs) })} />
      )}
      {isPoorAccuracy(position) && (
        <Notice
          tone="warning"
          icon="crosshairs-question"
          text={t('position.poor', { accuracy: formatSpan(position.accuracyM, distanceUnit) })}
        />
      )}
      {driftM && (
        <Notice
          tone="warning"
          text={t('position.drift', { span: formatSpan(driftM, distanceUnit) })}
          action={{ label: t('position.useGps'), onPress: () => setTyped(null) }}
        />
      )}
    </>
  )
}
