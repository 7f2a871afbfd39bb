const SHIPPED_AS_ES_MODULES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@rnmapbox',
  '@shopify/flash-list',
  '@open-draft/deferred-promise',
  'expo.*',
  'immer',
  'react-error-boundary',
  'react-redux',
  'rettime',
  'standard-navigation',
  'until-async'
]

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFiles: ['<rootDir>/test/jest/setup.js'],
  testMatch: ['**/*.spec.js?(x)'],
  testTimeout: 60_000,
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.(png|ttf)$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js')
  },
  transformIgnorePatterns: [`node_modules/(?!(.*/node_modules/)?(${SHIPPED_AS_ES_MODULES.join('|')})/)`]
}
