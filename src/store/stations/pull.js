import { shotsFromColumns } from '@mastline/core'

async function* pagesAfter(api, stationId, cursor) {
  for (let page = { cursor, more: true }; page.more;) {
    page = await api.get(`/stations/${stationId}/changes`, { since: page.cursor })
    yield { ...page, shots: page.shots && { ...page.shots, saved: shotsFromColumns(page.shots.saved) } }
  }
}

// The server was restored from a backup. The old copy stays in use until the new one is whole.
async function downloadAfresh({ api, copy, stationId }) {
  const askedInVersion = copy.version()
  const pages = []
  for await (const page of pagesAfter(api, stationId, null)) pages.push(page)
  await copy.apply(pages, { askedInVersion, isWhole: true })
}

/** Brings a station's copy up to date, storing each page with its cursor as it arrives. */
export async function pullChanges({ api, copy, stationId }) {
  try {
    let askedInVersion = copy.version()
    for await (const page of pagesAfter(api, stationId, copy.head().cursor)) {
      await copy.apply([page], { askedInVersion })
      askedInVersion = copy.version()
    }
  } catch (error) {
    if (error.code !== 'cursor_expired') throw error
    await downloadAfresh({ api, copy, stationId })
  }
}
