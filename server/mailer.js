import nodemailer from 'nodemailer'

// The phone gives up on a request after 15 s, and should hear of a failure before then.
const SMTP_DEADLINE_MS = 10_000
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/

/** Nodemailer would send in the clear to a server that offers no TLS. */
export function withTlsRequired(smtpUrl) {
  const url = new URL(smtpUrl)
  const hasChosen = url.searchParams.has('requireTLS') || url.searchParams.get('ignoreTLS') === 'true'
  if (!hasChosen && !LOOPBACK.test(url.hostname)) url.searchParams.set('requireTLS', 'true')
  return url.href
}

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(withTlsRequired(smtpUrl))
  return {
    /** Resolves with the addresses that were refused, if some were accepted. */
    async send(mail) {
      const signal = AbortSignal.timeout(SMTP_DEADLINE_MS)
      const { rejected } = await transport.sendMail({ ...mail, from: mailFrom, signal })
      return { rejected }
    }
  }
}
