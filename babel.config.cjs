const { checkForRelease, readBuildSettings } = require('./scripts/buildSettings.cjs')

module.exports = (babel) => {
  const settings = readBuildSettings()
  // Gradle, Xcode and `npm run bundle` all come through here.
  if (babel.env('production')) checkForRelease(settings, process.env.MASTLINE_PASSKEY_DOMAIN)

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod and core use `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', { include: Object.keys(settings) }]
    ]
  }
}
