/** A device clock that moves only when it is told to. */
export function createManualClock() {
  const timers = new Set()
  let now = Date.now()

  return {
    now: () => now,
    timeZone: () => 'America/New_York',

    after(ms, callback) {
      const timer = { at: now + ms, callback }
      timers.add(timer)
      return () => void timers.delete(timer)
    },

    /** Runs the timers that fall due, in order, waiting for `settle` after each. */
    async advance(ms, settle) {
      const end = now + ms
      const nextDue = () => [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at)[0]
      for (let timer = nextDue(); timer; timer = nextDue()) {
        timers.delete(timer)
        now = timer.at
        timer.callback()
        await settle?.()
      }
      now = end
    }
  }
}
