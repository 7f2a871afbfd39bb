import { ApiError } from '../http/errors.js'

const MOST_AT_ONCE = 16
const TOO_MUCH_WORK = 'That file holds too much to read. Copy the list into a new file, and import that.'

async function startThreads(memoryMb) {
  const { Piscina } = await import('piscina')
  return new Piscina({
    filename: new URL('./previewWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: memoryMb }
  })
}

/** Reads files on other threads, so that none can stall a request. The deadline falls before the app's own 15 s. */
export function createPreviewPool({ deadlineMs = 12_000, memoryMb = 384 } = {}) {
  let threads
  let inHand = 0

  async function run(task) {
    threads ??= startThreads(memoryMb)
    inHand++
    try {
      return await (await threads).run(task, { signal: AbortSignal.timeout(deadlineMs) })
    } catch (error) {
      const isOverBudget = error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY'
      throw isOverBudget ? new ApiError('too_large', { message: TOO_MUCH_WORK }) : error
    } finally {
      inHand--
    }
  }

  return {
    async previewJson(task) {
      if (inHand >= MOST_AT_ONCE) throw new ApiError('unavailable')
      const { json, refusal } = await run(task)
      if (refusal) throw new ApiError(refusal.code, refusal)
      return json
    },
    close: async () => (await threads)?.destroy()
  }
}
