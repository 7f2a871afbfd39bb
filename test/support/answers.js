import assert from 'node:assert/strict'

/** Checks a request's status and error code, and returns its body. */
export async function assertRefused(request, status, code) {
  const answer = await request
  assert.deepEqual([answer.status, answer.body.error?.code], [status, code])
  return answer.body
}

/** How many of these requests ended in each status. */
export async function countStatuses(requests) {
  const counts = {}
  for (const { status } of await Promise.all(requests)) counts[status] = (counts[status] ?? 0) + 1
  return counts
}
