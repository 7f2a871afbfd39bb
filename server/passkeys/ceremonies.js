import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse
} from '@simplewebauthn/server'

import { trustedOrigins } from './associations.js'
import { ApiError } from '../http/errors.js'

const PASSKEY = 'id, created_at AS "createdAt", last_used_at AS "lastUsedAt"'
const ES256 = -7
const RS256 = -257

async function accepted(verification) {
  const result = await verification.catch(() => null)
  if (!result?.verified) throw new ApiError('passkey_refused')
  return result
}

export function passkeyCeremonies({ db, settings }) {
  const rpID = settings.publicUrl.hostname

  async function issue(options, userId) {
    await db.rows(`INSERT INTO passkey_challenges VALUES ($1, $2, now() + interval '5 minutes')`, [
      options.challenge,
      userId
    ])
    return options
  }

  async function spendChallenge(challenge, userId) {
    const spent = await db.row(
      `DELETE FROM passkey_challenges
       WHERE challenge = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at > now() RETURNING challenge`,
      [challenge, userId]
    )
    return Boolean(spent)
  }

  const expectations = (response, userId) => ({
    response,
    expectedChallenge: (challenge) => spendChallenge(challenge, userId),
    expectedOrigin: trustedOrigins(settings),
    expectedRPID: rpID,
    requireUserVerification: true
  })

  return {
    list: (userId) => db.rows(`SELECT ${PASSKEY} FROM passkeys WHERE user_id = $1 ORDER BY created_at`, [userId]),

    remove: (userId, id) => db.rows('DELETE FROM passkeys WHERE user_id = $1 AND id = $2', [userId, id]),

    async startRegistration(user) {
      const options = await generateRegistrationOptions({
        rpID,
        rpName: 'Mastline',
        userID: Buffer.from(user.id),
        userName: user.email,
        userDisplayName: user.displayName,
        excludeCredentials: await db.rows('SELECT credential_id AS id FROM passkeys WHERE user_id = $1', [user.id]),
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
        supportedAlgorithmIDs: [ES256, RS256]
      })
      return issue(options, user.id)
    },

    async finishRegistration(userId, response) {
      const { registrationInfo } = await accepted(verifyRegistrationResponse(expectations(response, userId)))
      const { id, publicKey, counter } = registrationInfo.credential
      const passkey = await db.row(
        `INSERT INTO passkeys (user_id, credential_id, public_key, counter) VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING RETURNING ${PASSKEY}`,
        [userId, id, publicKey, counter]
      )
      if (!passkey) throw new ApiError('passkey_refused')
      return passkey
    },

    startSignIn: async () => issue(await generateAuthenticationOptions({ rpID, userVerification: 'required' }), null),

    /** Returns the id of the user whom the passkey proves. */
    async finishSignIn(response) {
      const stored = await db.row('SELECT id, user_id, public_key, counter FROM passkeys WHERE credential_id = $1', [
        response.id
      ])
      if (!stored) throw new ApiError('passkey_refused')

      const credential = { id: response.id, publicKey: stored.public_key, counter: Number(stored.counter) }
      const { authenticationInfo } = await accepted(
        verifyAuthenticationResponse({ ...expectations(response, null), credential })
      )
      await db.rows('UPDATE passkeys SET counter = $2, last_used_at = now() WHERE id = $1', [
        stored.id,
        authenticationInfo.newCounter
      ])
      return stored.user_id
    }
  }
}
