// Keyboards, word processors and web pages each have their own signs. These go before NFKC, which turns º into o.
const LOOKALIKES = [
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, ''],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[º˚⁰ᵒ]/g, '°'],
  [/[′‘’‛´`ʹʼ]/g, "'"],
  [/[″“”„‟ʺ˝]|''/g, '"']
]

/** A typed figure in lower case, with single spaces and one spelling of each sign. */
export const plainMarks = (text) =>
  LOOKALIKES.reduce((plain, [lookalike, mark]) => plain.replace(lookalike, mark), text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
