import { foldName } from '@mastline/core'

// Padding the digits puts "Live 2" before "Live 10". A collator would too, but Hermes calls into the OS for each comparison.
const sortKey = (name) => foldName(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'))

export const sortedByName = (records, nameOf = (record) => record.name) =>
  records
    .map((record) => ({ record, key: sortKey(nameOf(record)) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ record }) => record)

/** Options for a picker of sites or units, led by the one that stands for none. */
export const optionsByName = (records, noneLabel) => [
  { value: null, label: noneLabel },
  ...sortedByName(records).map(({ id, name }) => ({ value: id, label: name }))
]
