import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { describe, it } from 'node:test'

import fc from 'fast-check'

import { foldName, LIMITS, parseRecipients, parseUnitNames, recipientSchema } from '../index.js'

// Model-labelled.
const CASES = JSON.parse(readFileSync(new URL('./fixtures/recipients.json', import.meta.url)))

describe('parseRecipients', () => {
  for (const { text, expect, problems } of CASES) {
    it(`reads ${JSON.stringify(text)}`, () => {
      assert.deepEqual(parseRecipients(text).recipients, expect)
      assert.equal(parseRecipients(text).problems.length, problems)
    })
  }

  for (const text of [
    "To: 'Receive desk' <rx@example.com>,",
    '“Receive desk” <mailto:rx@example.com>',
    'Receive desk [mailto:rx@example.com]',
    'Receive desk (rx@example.com)',
    'rx@example.com (Receive desk)',
    '• Receive desk: rx@example.com.',
    'Name\tE-mail address\tPhone\n7\tReceive desk\trx@example.com\t555 0142',
    'rx@example.com\tReceive desk\t555 0142',
    '"Receive desk","rx@example.com"',
    'Receive desk;rx@example.com',
    'rx@example.com<mailto:rx@example.com?subject=Live>\nReceive desk <RX@example.com>'
  ]) {
    it(`finds the name and address in ${JSON.stringify(text)}`, () => {
      assert.deepEqual(parseRecipients(text), {
        recipients: [{ email: 'rx@example.com', label: 'Receive desk' }],
        problems: []
      })
    })
  }

  for (const unusable of [
    'Night Desk',
    'night.example.com',
    'night desk@example.com',
    'Night <night>',
    'night@example'
  ]) {
    it(`reports "${unusable}" between two good entries`, () => {
      const { recipients, problems } = parseRecipients(`rx@example.com; ${unusable}; wx@example.com`)
      assert.deepEqual(
        recipients.map(({ email, label }) => email + label),
        ['rx@example.com', 'wx@example.com']
      )
      assert.deepEqual(
        problems.map(({ text }) => text),
        [unusable]
      )
    })
  }

  it('refuses a paste past the limit as one problem', () => {
    const { recipients, problems } = parseRecipients('rx@example.com\n'.repeat(LIMITS.bodyBytes))
    assert.deepEqual([recipients.length, problems.length], [0, 1])
  })

  it('gives only recipients that the form accepts as they are', () => {
    const unit = fc.constantFrom(...'<>"(),;\t\n @\0', 'rx@example.com', 'Desk ', '📡'.repeat(31))
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
        for (const recipient of parseRecipients(text).recipients) {
          assert.deepEqual(recipientSchema.parse(recipient), { ...recipient, isDefault: false })
        }
      }),
      { seed: 4004, numRuns: 2000 }
    )
  })
})

describe('parseUnitNames', () => {
  it('drops bullets, numbering, blank lines and repeats', () => {
    assert.deepEqual(parseUnitNames('• Live 1\r\n\r\n- Live  2,\n3) Sat, spare\nLIVE 1\n1-2\n2.4 GHz van\n7'), {
      names: ['Live 1', 'Live 2', 'Sat, spare', '1-2', '2.4 GHz van', '7'],
      problems: []
    })
  })

  it('reports a name that is too long, and a row of cells', () => {
    const { names, problems } = parseUnitNames(`${'x'.repeat(61)}\nLive 1\t42 ft\nLive 2`)
    assert.deepEqual(names, ['Live 2'])
    assert.match(problems.map(({ message }) => message).join(), /at most 60 characters.*import the table/)
  })
})

it('foldName ignores case, accents, spacing and kinds of apostrophe', () => {
  assert.equal(foldName(' Peñón\u00a0 d’Øst '), "penon d'ost")
  assert.notEqual(foldName('Live 1 1'), foldName('Live 11'))
})
