import { parsePhoneNumberFromString } from 'libphonenumber-js'

import { InputError } from './InputError.js'

/** A number as typed, in E.164. `country` (ISO 3166) lets a number without a country code through. */
export function parsePhone(text, country) {
  const dialled = country ? text : text.replace(/^\s*00/, '+')
  const phone = parsePhoneNumberFromString(dialled, country)
  if (!phone?.isPossible()) throw new InputError('phone_incomplete', 'Enter a full number with country code')
  // E.164 has no room for an extension, and dropping it would ring the wrong desk.
  if (phone.ext) throw new InputError('phone_extension', 'Enter the number alone, and put the extension in the notes')
  return phone.number
}

export const formatPhone = (e164) => parsePhoneNumberFromString(e164).formatInternational()
