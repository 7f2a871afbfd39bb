import { ApiError } from './errors.js'

export async function serviceRoutes(app, { db }) {
  app.get('/health', { schema: { summary: 'Answers 200 while the database does', security: [] } }, async () => {
    await db.rows('SELECT 1').catch((cause) => {
      throw new ApiError('unavailable', { cause })
    })
    return { status: 'ok' }
  })

  app.get('/openapi.json', { schema: { summary: 'This description', security: [] } }, async () => app.swagger())
}
