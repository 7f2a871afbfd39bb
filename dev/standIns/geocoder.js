const PLACES = [
  { label: 'City Hall, Market Street, Philadelphia, Pennsylvania', lat: 39.9524, lon: -75.1636 },
  { label: 'Roxborough antenna farm, Domino Lane, Philadelphia, Pennsylvania', lat: 40.0417, lon: -75.2361 },
  { label: 'Rodney Square, Market Street, Wilmington, Delaware', lat: 39.7457, lon: -75.5469 }
]

/** Finds the fixed places that share a word with the address. */
export const fixedGeocoder = {
  async search(address) {
    const words = address.toLowerCase().match(/\w{3,}/g) ?? []
    return {
      items: PLACES.filter(({ label }) => words.some((word) => label.toLowerCase().includes(word))),
      licence: 'The preview knows only City Hall, Roxborough and Rodney Square.'
    }
  }
}
