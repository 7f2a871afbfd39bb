/** The server words its own errors. Only its silence needs words from the app. */
export const errorText = (error, t) => (error.code === 'unreachable' ? t('errors.unreachable') : error.message)
