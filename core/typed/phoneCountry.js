import { parsePhoneNumberFromString } from 'libphonenumber-js'

export { getCountries as phoneCountries } from 'libphonenumber-js'

/** The likeliest country of numbers with no country code: one of `knownNumbers`' countries, or North America. */
export function guessPhoneCountry(localNumbers, knownNumbers) {
  const knownCountries = knownNumbers.map((number) => parsePhoneNumberFromString(number)?.country)
  for (const country of new Set([...knownCountries.filter(Boolean), 'US'])) {
    const phones = localNumbers.map((number) => parsePhoneNumberFromString(number, country))
    const valid = phones.filter((phone) => phone?.isValid())
    if (valid.length > 0 && valid.length >= phones.length / 2) return valid[0].country ?? country
  }
  return null
}
