import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { distanceBetween, formatSpan } from '@mastline/core'

import { sitePick, usePicks, useSession, useSettings, useStationData } from '../../../store/index.js'
import { Notice } from '../../../ui/index.js'

export function SiteMovedNotice({ site }) {
  const { t } = useTranslation()
  const { user } = useSession()
  const { people } = useStationData()
  const { distanceUnit } = useSettings()
  const [picks, pick] = usePicks()
  const movedM = distanceBetween(picks.site, site)
  const isOwnMove = movedM > 0 && site.updatedBy === user.id

  useEffect(() => {
    if (isOwnMove) pick(sitePick(site))
  }, [isOwnMove, site, pick])

  if (movedM < 1 || isOwnMove) return null
  return (
    <Notice
      icon="map-marker-right-outline"
      text={t('aim.siteMoved', {
        who: people[site.updatedBy] ?? t('members.former'),
        span: formatSpan(movedM, distanceUnit)
      })}
      action={{ label: t('common.ok'), onPress: () => pick(sitePick(site)) }}
    />
  )
}
