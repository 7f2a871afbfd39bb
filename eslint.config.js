import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import importRules from 'eslint-plugin-import'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import reactNative from 'eslint-plugin-react-native'
import globals from 'globals'

const SPECS = '**/*.spec.{js,jsx}'

/** Files under `target` may import, of the project's own files, only those named. */
const mayImport = (target, ...allowed) => ({
  target,
  from: '.',
  except: [...new Set(['node_modules', 'core', 'assets', 'package.json', target, ...allowed])].map(
    (path) => `./${path}`
  )
})

const DEVICE_CONTEXT = 'src/device/DeviceContext.js'

const IMPORT_ZONES = [
  mayImport('core'),
  mayImport('server'),
  mayImport('index.js', 'src', 'app.json'),
  mayImport(
    'src/App.jsx',
    'src/navigation',
    'src/screens',
    'src/store',
    'src/ui',
    'src/styles',
    'src/i18n',
    DEVICE_CONTEXT
  ),
  mayImport('src/navigation', 'src/screens', 'src/store', 'src/ui', 'src/styles', DEVICE_CONTEXT),
  mayImport('src/screens', 'src/store', 'src/ui', 'src/styles', DEVICE_CONTEXT),
  mayImport('src/store', 'src/api'),
  mayImport('src/ui', 'src/styles'),
  ...['src/api', 'src/device', 'src/i18n', 'src/styles'].map((leaf) => mayImport(leaf))
]

export default defineConfig([
  globalIgnores(['android', 'ios', 'build']),
  {
    files: ['**/*.{js,jsx,cjs}'],
    extends: [js.configs.recommended],
    plugins: { import: importRules },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@mastline/'
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/extensions': ['error', 'ignorePackages'],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true }
        }
      ]
    }
  },
  {
    files: ['index.js', '{src,core,server}/**/*.{js,jsx}'],
    ignores: [SPECS],
    rules: { 'no-console': 'error', 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] }
  },
  {
    files: ['core/**/*.js'],
    ignores: [SPECS],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*'] }] }
  },
  {
    files: ['**/*.jsx', 'src/**/*.js'],
    extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime']],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-inline-styles': 'error'
    }
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals['shared-node-browser'], process: 'readonly' } }
  },
  {
    files: ['*.cjs', '{server,dev,test,bench,scripts}/**/*.{js,jsx,cjs}', SPECS],
    languageOptions: { globals: globals.node }
  },
  { files: ['{dev,test,bench}/**/*.{js,jsx}'], languageOptions: { globals: globals.browser } },
  { files: ['src/**/*.spec.{js,jsx}', 'test/jest/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } }
])
