import {
  aimReading,
  formatBearing,
  formatDistance,
  formatPosition,
  formatSpan,
  formatUncertainty,
  isPoorAccuracy,
  isStale,
  isTyped
} from './aiming/index.js'

const DELAYED_AFTER_MS = 2 * 60_000

function formatInstant(instant, timeZone, parts) {
  const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZoneName: 'short', timeZone }
  return new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', ...clock, ...parts }).format(
    new Date(instant)
  )
}

function formatWait(ms) {
  const minutes = Math.round(ms / 60_000)
  return minutes < 120 ? `${minutes} min` : `${Math.round(minutes / 60)} h`
}

function describeDirection({ trueDeg, magneticDeg }, uncertaintyDeg = null) {
  const magnetic = magneticDeg === null ? '' : `, ${formatBearing(magneticDeg)} magnetic`
  const margin = uncertaintyDeg === null ? '' : ` (${formatUncertainty(uncertaintyDeg)})`
  return `${formatBearing(trueDeg)} true${magnetic}${margin}`
}

function figureLines({ bearing, reciprocal, exactFromSite, uncertaintyDeg, distanceM, isFar }, distanceUnit) {
  const distance = `Distance: ${formatDistance(distanceM, distanceUnit)}`
  if (!bearing) return ['No bearing: the truck is too close to the site for this fix.', distance]
  return [
    `Site aims (reciprocal): ${describeDirection(reciprocal, uncertaintyDeg)}`,
    exactFromSite && `Exact from site: ${describeDirection(exactFromSite)}`,
    `Truck aims (bearing): ${describeDirection(bearing, uncertaintyDeg)}`,
    isFar ? `${distance}, unusually far for a microwave link` : distance
  ]
}

function positionLines(message) {
  const { accuracyM, fixedAt, fixAgeMs, distanceUnit, timeZone } = message
  const position = `Truck position: ${formatPosition(message)}`
  const time = formatInstant(fixedAt, timeZone, { year: 'numeric', second: '2-digit' })
  const age = `${formatWait(fixAgeMs)} before this message was written`

  if (isTyped(message)) {
    return [`${position} (typed, not from GPS)`, `Typed at: ${time}${isStale(fixAgeMs) ? ` (${age})` : ''}`]
  }
  return [
    position,
    `GPS accuracy: ± ${formatSpan(accuracyM, distanceUnit)}${isPoorAccuracy(message) ? ' (poor)' : ''}`,
    `Time of fix: ${time}${isStale(fixAgeMs) ? ` (stale: ${age})` : ''}`
  ]
}

// The site operator may see only this, on a lock screen that cuts it short, so the figure comes first.
function subjectLine(message, reading, { site, unit, senderName }) {
  const figure = reading.reciprocal ? `Reciprocal ${formatBearing(reading.reciprocal.trueDeg)} true` : 'No bearing'
  const subject = `${figure}: ${site.name} to ${unit?.name ?? senderName}`
  if (isTyped(message)) return `${subject} (typed position)`
  return isStale(message.fixAgeMs) ? `${subject} (stale position)` : subject
}

/** The mail for a parsed message with its `fixAgeMs`. The preview and the server both call this. */
export function composeMessage(message, { site, unit, senderName, declinationDeg }) {
  const reading = aimReading(message, site, declinationDeg)
  const subject = subjectLine(message, reading, { site, unit, senderName })
  const isDelayed = message.waitedMs > DELAYED_AFTER_MS

  const sections = [
    [isDelayed && `DELAYED: this message waited ${formatWait(message.waitedMs)} to be sent. The truck may have moved.`],
    [`Site: ${site.name}`, unit && `Unit: ${unit.name}`],
    figureLines(reading, message.distanceUnit),
    positionLines(message),
    [`Sent by: ${senderName}`, message.note && `Note: ${message.note}`]
  ]

  return {
    subject: isDelayed ? `DELAYED ${formatInstant(message.fixedAt, message.timeZone)}: ${subject}` : subject,
    body: sections
      .map((lines) => lines.filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n')
  }
}
