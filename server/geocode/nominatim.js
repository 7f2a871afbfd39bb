import * as z from 'zod'

import { fields } from '@mastline/core'

const DEADLINE_MS = 8000

const numeral = z.string().min(1).transform(Number)

const placesSchema = z.array(
  z.object({
    display_name: z.string(),
    lat: numeral.pipe(fields.latitude),
    lon: numeral.pipe(fields.longitude),
    licence: z.string().optional()
  })
)

/** A geocoder is `{ search(text) → { items: [{ label, lat, lon }], licence } }`. This one speaks Nominatim's protocol. */
export function createNominatimGeocoder({ geocoderUrl, publicUrl }) {
  return {
    async search(text) {
      // A query in the setting is kept, as some providers take their key there.
      const url = new URL(geocoderUrl)
      url.pathname = url.pathname.replace(/(\/search)?\/?$/, '/search')
      for (const [name, value] of Object.entries({ q: text, format: 'jsonv2', limit: 5 }))
        url.searchParams.set(name, value)

      const response = await fetch(url, {
        headers: { 'user-agent': `Mastline (${publicUrl.origin})` },
        signal: AbortSignal.timeout(DEADLINE_MS)
      })
      if (!response.ok) throw new Error(`The geocoder answered ${response.status}`)

      const places = placesSchema.parse(await response.json())
      return {
        items: places.map(({ display_name: label, lat, lon }) => ({ label, lat, lon })),
        licence: places[0]?.licence ?? null
      }
    }
  }
}
