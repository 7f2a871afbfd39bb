import { useEffect, useState, useSyncExternalStore } from 'react'

import { isStaleFix, typedPositionDriftM } from '@mastline/core'

import { useAppStore } from '../contexts.js'

const MINUTE_MS = 60_000

const minutesSince = (position, now) => position && Math.ceil(Math.max(1, now - position.fixedAt) / MINUTE_MS)

// A fix goes stale by the clock alone. The check is made each second, and renders only when an age's minute turns.
function useRenderAsTheyAge(clock, fix, typed) {
  const [, setAges] = useState()
  useEffect(() => {
    const agesNow = () => `${minutesSince(fix, clock.now())} ${minutesSince(typed, clock.now())}`
    let cancel
    let shown = agesNow()
    const check = () => {
      const ages = agesNow()
      if (ages !== shown) setAges({ ages })
      shown = ages
      cancel = clock.after(1000, check)
    }
    check()
    return () => cancel()
  }, [clock, fix, typed])
}

/** The position to aim from, which is the typed one while there is one, with all that qualifies it. */
export function useTruckPosition() {
  const { positionTracker, device } = useAppStore()
  const { fix, typed, problem } = useSyncExternalStore(positionTracker.subscribe, positionTracker.snapshot)
  useRenderAsTheyAge(device.clock, fix, typed)

  const now = device.clock.now()
  const position = typed ?? fix
  const ageMs = position && Math.max(0, now - position.fixedAt)
  return {
    position,
    problem,
    ageMs,
    isStale: Boolean(position) && isStaleFix(position, ageMs),
    driftM: typed && fix && typedPositionDriftM(typed, fix, now - fix.fixedAt)
  }
}

export function useHasPosition() {
  const { subscribe, current } = useAppStore().positionTracker
  return useSyncExternalStore(subscribe, () => Boolean(current()))
}

/** For screens that need the position at one moment, and should not render with each fix. */
export function usePositionActions() {
  const { positionTracker } = useAppStore()
  return {
    setTyped: positionTracker.setTyped,
    currentPosition: positionTracker.current
  }
}
