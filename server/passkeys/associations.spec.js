import assert from 'node:assert/strict'
import { after, it } from 'node:test'

import { trustedOrigins } from './associations.js'
import { startTestServer } from '../../test/support/server.js'

const FINGERPRINT = Array(32).fill('FB').join(':')

const server = await startTestServer({
  environment: {
    IOS_APP_IDS: 'ABCDE12345.com.example.mastline',
    ANDROID_PACKAGE: 'com.example.mastline',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase()
  }
})
after(() => server.close())

it("serves both platforms' association files from its settings", async () => {
  assert.deepEqual(await server.nobody.get('/.well-known/apple-app-site-association'), {
    webcredentials: { apps: ['ABCDE12345.com.example.mastline'] }
  })
  const [{ relation, target }] = await server.nobody.get('/.well-known/assetlinks.json')
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'))
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'com.example.mastline',
    sha256_cert_fingerprints: [FINGERPRINT]
  })
})

it('trusts the origin that Android derives from a signing certificate', () => {
  assert.deepEqual(
    trustedOrigins({ publicUrl: new URL('https://mastline.example.com/'), apps: { androidCerts: [FINGERPRINT] } }),
    ['https://mastline.example.com', `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`]
  )
})

it('asks for a verified user, on its own domain', async () => {
  const { rpId, userVerification } = await server.nobody.post('/auth/passkey/request', {})
  assert.deepEqual([rpId, userVerification], ['mastline.example.com', 'required'])
})
