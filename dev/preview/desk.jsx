import './desk.css'

import { useState } from 'react'
import { createRoot } from 'react-dom/client'

import { CaughtMail } from './CaughtMail.jsx'
import { ConditionsPanel } from './ConditionsPanel.jsx'
import { conditions } from './sharedConditions.js'

function Desk() {
  const [launch, setLaunch] = useState({ count: 0, query: '' })
  const [failure, setFailure] = useState(null)
  const relaunch = (query = '') => setLaunch({ count: launch.count + 1, query })

  async function openSample(role) {
    const response = await fetch(`/dev/login/${role}`, { method: 'POST' })
    setFailure(response.ok ? null : 'The sample login failed. The terminal says why.')
    if (!response.ok) return
    conditions.set({ isAirplaneMode: false })
    relaunch(`?${new URLSearchParams(await response.json())}`)
  }

  return (
    <>
      <iframe key={launch.count} title="Phone" src={`/phone.html${launch.query}`} />
      <div className="column">
        <section>
          <h2>Sample station</h2>
          <div className="buttons">
            <button onClick={() => openSample('admin')}>Open as admin</button>
            <button onClick={() => openSample('crew')}>Open as crew</button>
            <button onClick={() => relaunch()}>Relaunch the app</button>
          </div>
          {failure && <p role="alert">{failure}</p>}
        </section>
        <ConditionsPanel />
      </div>
      <CaughtMail />
    </>
  )
}

createRoot(document.getElementById('app')).render(<Desk />)
