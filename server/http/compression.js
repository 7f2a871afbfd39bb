import { constants } from 'node:zlib'

// Answers are mostly ids and coordinates, on which the default levels spend twice the time to save a tenth.
export const COMPRESSION = {
  encodings: ['br', 'gzip'],
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { level: 2 },
  syncThreshold: 64 * 1024,
  globalDecompression: false
}
