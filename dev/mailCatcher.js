import { once } from 'node:events'

import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

const refusal = (responseCode, message) => Object.assign(new Error(message), { responseCode })

/**
 * A real SMTP server on loopback that keeps what it is sent in `mails`.
 * Addresses in `refusedAddresses` bounce, and while `isFailing` is set it takes no mail at all.
 */
export async function startMailCatcher() {
  const catcher = { mails: [], refusedAddresses: new Set(), isFailing: false }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_sender, _session, done) => done(catcher.isFailing ? refusal(451, 'Try again later') : null),
    onRcptTo: ({ address }, _session, done) =>
      done(catcher.refusedAddresses.has(address) ? refusal(550, 'No such mailbox') : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text, messageId, replyTo, headers }) => {
        const to = envelope.rcptTo.map(({ address }) => address)
        catcher.mails.push({ to, subject, text, messageId, replyTo: replyTo?.value[0].address, headers })
        done()
      }, done)
    }
  })
  // A client that hangs up mid-session is no fault of the catcher's.
  server.on('error', () => {})
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return Object.assign(catcher, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    signInCodeFor: (email) => catcher.mails.findLast(({ to }) => to.includes(email))?.text.match(/\b\d{6}\b/)?.[0],
    close: () => new Promise((resolve) => server.close(resolve))
  })
}
