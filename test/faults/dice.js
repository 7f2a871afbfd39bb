import { hash } from 'node:crypto'

/** The same seed gives the same throws. */
export function createDice(seed) {
  let throws = 0
  const below = (bound) => hash('sha256', `${seed}:${throws++}`, 'buffer').readUInt32BE() % bound
  return { below, oneOf: (items) => items[below(items.length)] }
}
