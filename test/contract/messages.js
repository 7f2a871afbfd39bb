import assert from 'node:assert/strict'
import { it } from 'node:test'

import { assertRefused } from '../support/answers.js'
import { messageTo, newEmail } from '../support/scenario.js'

export function messagesContract(api) {
  it('mails a message once, however often it is posted, with the sender as Reply-To', async () => {
    const { admin, site } = await api.stationWithSite()
    const message = messageTo(site)
    const receipt = await admin.account.post('/messages', message)
    assert.deepEqual(await admin.account.post('/messages', message), receipt)

    assert.deepEqual([receipt.status, receipt.rejected], ['sent', []])
    assert.match(receipt.body, /269\.8° true[^]*40\.000000, -75\.500000/)
    assert.deepEqual(
      api.mailsTo(message.toEmails[0]).map(({ subject, text, replyTo }) => [subject, text.trim(), replyTo]),
      [[receipt.subject, receipt.body, admin.account.user.email]]
    )
  })

  it('reports a failing mail server, and sends on the next try', async () => {
    const { admin, site } = await api.stationWithSite()
    const message = messageTo(site)
    api.mail.isFailing = true
    const failed = await admin.account.send('POST', '/messages', message)
    api.mail.isFailing = false
    await assertRefused(failed, 502, 'mail_failed')

    await admin.account.post('/messages', message)
    assert.equal(api.mailsTo(message.toEmails[0]).length, 1)
  })

  it('names rejected recipients, and fails when there are no others', async () => {
    const { admin, site } = await api.stationWithSite()
    const gone = newEmail('gone')
    api.mail.refusedAddresses.add(gone)
    const send = (toEmails) => admin.account.send('POST', '/messages', messageTo(site, { toEmails }))

    assert.deepEqual((await send([gone, newEmail()])).body.rejected, [gone])
    await assertRefused(send([gone]), 422, 'recipients_rejected')
  })

  it('says when address lookup is not set up', async () => {
    await assertRefused((await api.signIn()).send('GET', '/geocode?q=City+Hall'), 503, 'geocoder_not_set_up')
  })
}
