import * as z from 'zod'

const REQUIRED = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL']

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
const count = (fallback) => z.coerce.number('must be a number').int('must be a whole number').min(0).default(fallback)
const listOf = (item) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([])

const environmentSchema = z.object({
  DATABASE_URL: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  PUBLIC_URL: webAddress,
  HOST: z.string().default('127.0.0.1'),
  PORT: count(4600),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_CONNECTIONS: count(10),
  TRUST_PROXY: listOf(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
      "must list the proxies' addresses or ranges"
    )
  ),
  GEOCODER_URL: webAddress.optional(),
  IOS_APP_IDS: listOf(z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.id')),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be 32 hex pairs joined by colons')
  ),
  MESSAGES_PER_USER: count(200),
  MESSAGES_PER_STATION: count(2000),
  MESSAGES_FOR_NEW_STATIONS: count(2000)
})

export function readSettings(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()))
  const missing = REQUIRED.filter((name) => !given[name])
  if (missing.length > 0) throw new Error(`Missing settings: ${missing.join(', ')}`)

  const { data: env, error } = environmentSchema.safeParse(given)
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path[0]}: ${message}`).join('; '))

  return {
    databaseUrl: env.DATABASE_URL,
    databaseConnections: env.DATABASE_CONNECTIONS,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    publicUrl: new URL(env.PUBLIC_URL),
    host: env.HOST,
    port: env.PORT,
    logLevel: env.LOG_LEVEL,
    trustedProxies: env.TRUST_PROXY,
    geocoderUrl: env.GEOCODER_URL,
    apps: { iosIds: env.IOS_APP_IDS, androidPackage: env.ANDROID_PACKAGE, androidCerts: env.ANDROID_CERT_SHA256 },
    dailyMessages: {
      perUser: env.MESSAGES_PER_USER,
      perStation: env.MESSAGES_PER_STATION,
      forNewStations: env.MESSAGES_FOR_NEW_STATIONS
    }
  }
}
