import { fileURLToPath } from 'node:url'

const pathTo = (relative) => fileURLToPath(new URL(relative, import.meta.url))

// Libraries ship their browser builds under `.web` names. The app has none of its own.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.jsx', '.ts', '.tsx', '.json']

const isHarmless = ({ code, message }) =>
  ['MODULE_LEVEL_DIRECTIVE', 'EVAL'].includes(code) || /expo-font|expo-modules-core/.test(message)

const FOR_LIBRARIES = {
  // The icon package pulls in expo-modules-core's TypeScript, which imports types as if they were values.
  shimMissingExports: true,
  onLog(level, log, report) {
    if (level === 'warn' && isHarmless(log)) return
    if (log.code === 'SHIMMED_EXPORT') throw new Error(log.message)
    report(level, log)
  }
}

/** The browser preview, with `/api` passed on to the server at `apiUrl`. */
export function previewConfig({ isProduction, apiUrl, port, outDir, plugins }) {
  const listen = {
    host: 'localhost',
    port,
    proxy: { '/api': { target: apiUrl, rewrite: (path) => path.slice('/api'.length) } }
  }
  return {
    configFile: false,
    root: pathTo('preview'),
    logLevel: 'warn',
    plugins,
    define: { global: 'globalThis', __DEV__: String(!isProduction), 'process.env.EXPO_OS': '"web"' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      include: ['maplibre-gl', 'topojson-client'],
      rolldownOptions: { ...FOR_LIBRARIES, resolve: { extensions: EXTENSIONS } }
    },
    build: {
      outDir,
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { ...FOR_LIBRARIES, input: [pathTo('preview/index.html'), pathTo('preview/phone.html')] }
    },
    server: listen,
    preview: listen
  }
}
