import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { it } from 'node:test'

import { createMailer, withTlsRequired } from './mailer.js'
import { startMailCatcher } from '../dev/mailCatcher.js'

const sendThrough = (smtpUrl) =>
  createMailer({ smtpUrl, mailFrom: 'mastline@example.com' }).send({ to: 'desk@example.com', text: 'Figures' })

it('requires TLS unless the host is loopback or the address opts out', () => {
  assert.equal(withTlsRequired('smtp://mail.example.com:587'), 'smtp://mail.example.com:587?requireTLS=true')
  assert.match(withTlsRequired('smtp://127.0.0.1.example.com'), /requireTLS=true/)
  for (const url of ['smtp://localhost:25', 'smtp://[::1]:25', 'smtp://mail.example.com?requireTLS=false'])
    assert.equal(withTlsRequired(url), url)
})

it('sends nothing to a server that offers no TLS when it is required', async (test) => {
  const catcher = await startMailCatcher()
  test.after(catcher.close)
  await assert.rejects(sendThrough(`${catcher.url}?requireTLS=true`), { code: 'ETLS' })
  assert.deepEqual(catcher.mails, [])
})

it('gives up on a server that never answers, and hangs up on it', async (test) => {
  const silent = createServer().listen(0, '127.0.0.1')
  test.after(() => silent.close())
  await once(silent, 'listening')
  const hungUp = once(silent, 'connection').then(([socket]) => once(socket, 'close'))

  await assert.rejects(sendThrough(`smtp://127.0.0.1:${silent.address().port}`), /abort/i)
  await hungUp
})
