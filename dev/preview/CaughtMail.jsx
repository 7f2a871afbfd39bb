import { useEffect, useState } from 'react'

const POLL_MS = 1000

export function CaughtMail() {
  const [mails, setMails] = useState([])

  useEffect(() => {
    const timer = setInterval(async () => setMails(await (await fetch('/dev/mail')).json()), POLL_MS)
    return () => clearInterval(timer)
  }, [])

  return (
    <section className="column">
      <h2>Caught mail</h2>
      {mails.length === 0 && <p>Sign-in codes and messages land here. Nothing leaves this computer.</p>}
      {mails.map(({ id, to, subject, text }, index) => (
        <details key={id} open={index === 0}>
          <summary>{subject}</summary>
          <pre>{`To: ${to.join(', ')}\n\n${text}`}</pre>
        </details>
      ))}
    </section>
  )
}
