/** Where a passkey may be used from: the server's own origin (iOS reports that), and each signed Android build. */
export function trustedOrigins({ publicUrl, apps }) {
  const keyHashOf = (fingerprint) => Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')
  return [publicUrl.origin, ...apps.androidCerts.map((fingerprint) => `android:apk-key-hash:${keyHashOf(fingerprint)}`)]
}

export async function associationRoutes(app, { settings: { apps } }) {
  app.get('/.well-known/apple-app-site-association', {
    schema: { summary: 'The iOS apps that may use passkeys for this domain', security: [] },
    handler: async () => ({ webcredentials: { apps: apps.iosIds } })
  })

  const androidStatement = {
    relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
    target: { namespace: 'android_app', package_name: apps.androidPackage, sha256_cert_fingerprints: apps.androidCerts }
  }
  app.get('/.well-known/assetlinks.json', {
    schema: { summary: 'The Android app that may use passkeys for this domain', security: [] },
    handler: async () => (apps.androidPackage ? [androidStatement] : [])
  })
}
