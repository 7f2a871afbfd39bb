import { useState } from 'react'

import { CodeStep } from './components/CodeStep.jsx'
import { EmailStep } from './components/EmailStep.jsx'
import { Masthead } from './components/Masthead.jsx'
import { useSession } from '../../store/index.js'
import { Page, Scroll } from '../../ui/index.js'

export function SignInScreen() {
  const { user } = useSession()
  const [{ email, isCodeSent }, setProgress] = useState({ email: user?.email ?? '', isCodeSent: false })

  return (
    <Page>
      {!user && <Masthead />}
      <Scroll>
        {isCodeSent ? (
          <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
        ) : (
          <EmailStep email={email} onCodeSent={(sentTo) => setProgress({ email: sentTo, isCodeSent: true })} />
        )}
      </Scroll>
    </Page>
  )
}
