import { attempt, InputError, parseHeight, parsePhone, parseRecipients, parseUnitNames } from '@mastline/core'

import { heightUnitIn, isPlaceholder, isTick, plainNumber, yesOrNo } from './cells.js'

const asIs = (key) => (text) => ({ [key]: text })

const height = (key) => (text, row, conventions) => {
  if (isPlaceholder(text)) return { [key]: null }
  const unitText = conventions.cell(row, 'heightUnit')
  const unit = isPlaceholder(unitText) ? conventions.heightUnit : heightUnitIn(unitText)
  if (!unit) throw new InputError('unreadable', 'The height unit must be m or ft')
  return { [key]: parseHeight(plainNumber(text), unit, conventions.decimalMark) }
}

const flag = (key) => (text, _row, conventions) => {
  if (isPlaceholder(text)) {
    // Among ticks a blank means no. Among words it says nothing.
    const samples = conventions.samples(key)
    return samples.length > 0 && samples.every(isTick) ? { [key]: false } : {}
  }
  if (yesOrNo(text) === undefined) throw new InputError('unreadable', 'Write yes or no')
  return { [key]: yesOrNo(text) }
}

function operatorPhone(text, _row, { phoneCountry }) {
  if (isPlaceholder(text)) return { operatorPhone: null }
  if (/\de\+\d/i.test(text)) throw new InputError('unreadable', 'The spreadsheet has rounded this number')
  return { operatorPhone: attempt(parsePhone, text).value ?? parsePhone(text, phoneCountry ?? undefined) }
}

function recipientsIn(text) {
  const { recipients, problems } = parseRecipients(isPlaceholder(text) ? '' : text)
  if (problems.length > 0) throw new InputError('unreadable', problems[0].message, { text: problems[0].text })
  return recipients
}

function email(text) {
  const [first, second] = recipientsIn(text)
  if (second) throw new InputError('unreadable', 'Give each address a row of its own')
  return first?.label ? first : { email: first?.email ?? '' }
}

/** For each plain field, a reader from its cell to the record's values. Each throws InputError. */
export const VALUE_READERS = {
  name: (text, _row, { isPlainList }) => ({ name: (isPlainList && parseUnitNames(text).names[0]) || text }),
  label: asIs('label'),
  email,
  antennaHeight: height('antennaHeightM'),
  mastHeight: height('mastHeightM'),
  operatorName: asIs('operatorName'),
  operatorPhone,
  recipientEmails: (text) => ({ recipientEmails: recipientsIn(text).map((recipient) => recipient.email) }),
  notes: asIs('notes'),
  active: flag('active'),
  isDefault: flag('isDefault')
}
