import { useTranslation } from 'react-i18next'

import { changedFields, doubtPosition, findLookalikes, formatDistance, spellPosition } from '@mastline/core'

import { usePositionActions, useSettings, useStationData } from '../../store/index.js'
import { usePrompts } from '../../ui/index.js'

/** Questions a site that is valid but probably wrong. The review resolves with the site to save, or null to go on editing. */
export function useSiteReview({ onCorrected }) {
  const { t } = useTranslation()
  const { ask } = usePrompts()
  const { sites } = useStationData()
  const { distanceUnit } = useSettings()
  const { currentPosition } = usePositionActions()

  async function withTrustedPosition(site, others) {
    const doubt = doubtPosition(site, others.length > 0 ? others : [currentPosition()].filter(Boolean))
    if (!doubt) return site

    const { suggestion } = doubt
    const facts = { position: spellPosition(site), distance: formatDistance(doubt.distanceM, distanceUnit) }
    const paragraphs = [
      others.length > 0 ? t('doubts.farFromSites', facts) : t('doubts.farFromPhone', facts),
      suggestion && t(`doubts.fixes.${suggestion.fix}.text`, { position: spellPosition(suggestion) })
    ]
    const answers = [
      { label: t('doubts.saveAsTyped'), kind: 'text', value: site },
      suggestion && {
        label: t(`doubts.fixes.${suggestion.fix}.action`),
        value: { ...site, lat: suggestion.lat, lon: suggestion.lon }
      }
    ]
    const chosen = await ask({
      title: t('doubts.farTitle'),
      text: paragraphs.filter(Boolean).join('\n\n'),
      cancelLabel: t('leave.stay'),
      answers: answers.filter(Boolean)
    })
    if (chosen && chosen !== site) onCorrected(chosen)
    return chosen
  }

  function confirmIfLookalike(site, others, changed) {
    const { sameName, nearby } = findLookalikes(site, others)
    const remarks = [
      sameName && changed.includes('name') && t('doubts.sameName', { name: sameName.name }),
      nearby && changed.includes('position') && t('doubts.nearby', { name: nearby.name })
    ].filter(Boolean)
    if (remarks.length === 0) return true
    return ask({
      title: t('doubts.twinTitle'),
      text: remarks.join(' '),
      cancelLabel: t('leave.stay'),
      answers: [{ label: t('doubts.saveAnyway') }]
    })
  }

  return async (typed, { id, base }) => {
    const others = sites.filter((site) => site.id !== id)
    const changed = changedFields('sites', base ?? {}, typed)
    const site = changed.includes('position') ? await withTrustedPosition(typed, others) : typed
    return site && (await confirmIfLookalike(site, others, changed)) && site
  }
}
