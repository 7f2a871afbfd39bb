import { DOMParser } from '@xmldom/xmldom'

import { cutOff } from '../refusals.js'

/** The root element. The parser closes open tags without a word, so the end is checked here. */
export function parseXml(text) {
  let isDamaged = false
  const noteDamage = () => (isDamaged = true)
  const errorHandler = { warning() {}, error: noteDamage, fatalError: noteDamage }
  const root = new DOMParser({ errorHandler }).parseFromString(text.trim(), 'text/xml')?.documentElement
  if (isDamaged || !root || !text.includes(`</${root.tagName}`)) throw cutOff()
  return root
}

export const descendants = (element, name) => Array.from(element.getElementsByTagNameNS('*', name))

export const childText = (element, name) =>
  Array.from(element.childNodes)
    .find((child) => child.localName === name)
    ?.textContent.trim() ?? ''

/** The words of a description, which Google Earth writes as HTML. */
export function htmlToText(html) {
  if (!/<\/[a-z]|<(?:br|img)\b|&#?\w+;/i.test(html)) return html
  const spaced = html.replace(/<br ?\/?>|<\/(?:p|div|tr|li|h\d)>/gi, '$&\n').replace(/<\/t[dh]>/gi, '$& ')
  const page = new DOMParser({ errorHandler: () => {} }).parseFromString(`<div>${spaced}</div>`, 'text/html')
  for (const code of ['script', 'style'].flatMap((name) => descendants(page, name))) code.parentNode.removeChild(code)
  return page.documentElement.textContent.replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' ')).trim()
}
