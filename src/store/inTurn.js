/** Returns a function that runs each task only after the one before it has ended, however that ended. */
export function createTurns() {
  let previous = Promise.resolve()
  return (task) => {
    const result = previous.then(task)
    previous = result.catch(() => {})
    return result
  }
}
