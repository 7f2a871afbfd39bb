import { useEffect } from 'react'

import { distanceBetween } from '@mastline/core'

import { sitePick, usePicks, useStationData } from '../../store/index.js'

/**
 * In a station where the user has never picked a site, picks the nearest, once: Aim must not change sites by itself.
 * Returns true while that pick is still to come.
 */
export function useFirstPick(position) {
  const { sites } = useStationData()
  const [picks, pick] = usePicks()
  const isDue = !picks.site && sites.some(({ active }) => active)

  useEffect(() => {
    if (!isDue) return
    const candidates = sites.filter(({ active }) => active)
    if (!position && candidates.length > 1) return
    pick(sitePick(candidates.reduce((a, b) => (distanceBetween(position, b) < distanceBetween(position, a) ? b : a))))
  }, [isDue, sites, position, pick])

  return isDue
}
