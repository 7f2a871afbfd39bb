import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'

export const formatMoment = (instant) => format(instant, 'MMM d, yyyy, HH:mm')

export const formatDay = (instant) => format(instant, 'MMM d, yyyy')

/** "3 minutes", "2 hours". */
export const formatDuration = (ms, roundingMethod = 'floor') => formatDistanceStrict(0, ms, { roundingMethod })
