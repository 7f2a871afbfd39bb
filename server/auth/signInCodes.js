import { randomInt } from 'node:crypto'

import argon2 from '@node-rs/argon2'

import { LIMITS } from '@mastline/core'

import { takeTurn } from '../database/connect.js'
import { DAY_MS, firstLimitPassed, limitFullUntil, MINUTE_MS, raiseCounter } from '../database/counters.js'
import { ApiError } from '../http/errors.js'

const CODE_MINUTES = 10
const TRIES_PER_CODE = 5

const requestLimits = (email) => [
  { key: `code-requests:${email}`, max: 10, windowMs: 15 * MINUTE_MS },
  { key: `code-requests-today:${email}`, max: 50, windowMs: DAY_MS }
]

// Kept apart from the code, so that asking for a new one buys no more guesses.
const failureLimits = (email) => [
  { key: `code-failures-today:${email}`, max: 30, windowMs: DAY_MS },
  { key: `code-failures:${email}`, max: 5, windowMs: 15 * MINUTE_MS }
]

function tooMany(what, until) {
  const minutes = Math.max(1, Math.ceil((until - Date.now()) / MINUTE_MS))
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} h` : `${minutes} min`
  return new ApiError('too_many_requests', { message: `Too many ${what}. Try again in ${wait}.` })
}

export async function mailSignInCode({ db, mailer }, email) {
  const passed = await firstLimitPassed(db, requestLimits(email))
  if (passed) throw tooMany('codes were asked for', await limitFullUntil(db, passed))

  const code = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0')
  await db.rows(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, now() + interval '${CODE_MINUTES} minutes')
     ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, tries = 0, expires_at = excluded.expires_at`,
    [email, await argon2.hash(code)]
  )

  const text = [
    `Your Mastline sign-in code is ${code}.`,
    `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`
  ].join('\n\n')
  await mailer.send({ to: email, subject: `${code} is your Mastline sign-in code`, text }).catch((cause) => {
    throw new ApiError('mail_failed', {
      message: 'The code could not be mailed. Check the address and try again.',
      cause
    })
  })
}

async function tryCode(tx, email, code) {
  await takeTurn(tx, `sign-in:${email}`)
  for (const limit of failureLimits(email)) {
    const until = await limitFullUntil(tx, limit)
    if (until) throw tooMany('wrong codes', until)
  }

  const issued = await tx.row(
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE email = $1 AND tries < ${TRIES_PER_CODE} AND expires_at > now() RETURNING code_hash`,
    [email]
  )
  if (issued && (await argon2.verify(issued.code_hash, code))) {
    await tx.rows('DELETE FROM sign_in_codes WHERE email = $1', [email])
    return true
  }
  for (const { key, windowMs } of failureLimits(email)) await raiseCounter(tx, key, windowMs)
  return false
}

export async function spendSignInCode(db, email, code) {
  // Thrown outside the transaction, which must commit the failure.
  if (!(await db.transaction((tx) => tryCode(tx, email, code)))) throw new ApiError('wrong_code')
}
