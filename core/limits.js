const KB = 1024
const MB = 1024 * KB

export const LIMITS = {
  stationName: { min: 2, max: 60 },
  passcode: { min: 6, max: 20 },
  joinCodeLength: 8,
  signInCodeLength: 6,
  nameLength: 60,
  notesLength: 1000,
  channelLength: 20,
  messageNoteLength: 280,
  antennaHeightM: 9000,
  mastHeightM: 100,
  // One message, one site's list, and the station's defaults.
  addresses: 20,
  perStation: { sites: 2000, units: 500, recipients: 200 },
  import: { sentBytes: 5 * MB, unpackedBytes: 25 * MB, rows: 5000 },
  bodyBytes: 64 * KB,
  join: { tries: 5, lockMs: 15 * 60_000 },
  messageRetries: 5
}
