import { TYPED_POSITION_BACKGROUND_MS } from '@mastline/core'

/** Where the truck is: the latest GPS fix, and any typed position. Neither is ever stored, as trucks move. */
export function createPositionTracker({ position, lifecycle, clock }) {
  const listeners = new Set()
  let state = { fix: null, typed: null, problem: null }
  let leftAt = null
  let stopWatching, stopFollowing

  function update(changes) {
    state = { ...state, ...changes }
    for (const listener of listeners) listener()
  }

  const watch = () =>
    position.watch({
      onFix: (fix) => update({ fix, problem: null }),
      onProblem: (problem) => update({ fix: null, problem })
    })

  function follow(isInFront) {
    stopWatching?.()
    if (isInFront && leftAt !== null && clock.now() - leftAt >= TYPED_POSITION_BACKGROUND_MS) update({ typed: null })
    leftAt = isInFront ? null : clock.now()
    stopWatching = isInFront ? watch() : null
  }

  return {
    snapshot: () => state,
    current: () => state.typed ?? state.fix,

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    setTyped: (typed) => update({ typed: typed && { ...typed, accuracyM: null, fixedAt: clock.now() } }),

    /** Holds the one GPS watch whenever the app is in front, until `stop`. */
    start() {
      if (stopFollowing) return
      stopFollowing = lifecycle.watch(follow)
      follow(true)
    },

    stop() {
      stopFollowing?.()
      stopWatching?.()
      stopFollowing = stopWatching = null
      update({ fix: null, typed: null, problem: null })
    }
  }
}
