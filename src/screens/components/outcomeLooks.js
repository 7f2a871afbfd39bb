export const OUTCOME_LOOKS = {
  success: { icon: 'check-circle', color: 'success' },
  failed: { icon: 'close-circle-outline', color: 'error' }
}

export const outcomeText = ({ outcome, failureReason }, t) =>
  failureReason
    ? t('shots.failedBecause', { reason: t(`shots.reasons.${failureReason}`) })
    : t(`shots.outcomes.${outcome}`)
