import * as z from 'zod'

import {
  fields,
  joinSchema,
  membershipChangeSchema,
  newStationSchema,
  passcodeChangeSchema,
  stationChangeSchema
} from '@mastline/core'

import { joinStation } from './join.js'
import { changeRole, endMembership, listMembers } from './members.js'
import { requireAdmin } from './membership.js'
import { changePasscode, changeStation, createStation, listStations } from './stations.js'
import { LIMITED_PER_CLIENT } from '../http/clientLimit.js'

const membershipParams = z.object({ stationId: fields.id, membershipId: fields.id })

export async function stationListRoutes(app, { db }) {
  app.get('/stations', {
    schema: { summary: "The caller's stations, each with their role" },
    handler: async ({ user }) => ({ items: await listStations(db, user.id) })
  })

  app.post('/stations', {
    schema: { summary: 'Create a station, as its admin', body: newStationSchema },
    handler: ({ user, body }) => createStation(db, user.id, body)
  })

  app.post('/stations/join', {
    config: LIMITED_PER_CLIENT,
    schema: { summary: 'Join by code and passcode; 423 with lockedUntil after five failures', body: joinSchema },
    handler: ({ user, body }) => joinStation(db, user.id, body)
  })
}

export async function oneStationRoutes(app, { db }) {
  app.patch('/stations/:stationId', {
    onRequest: requireAdmin,
    schema: { summary: 'Change the name or declination (admin)', body: stationChangeSchema },
    handler: ({ member, body }) => changeStation(db, member, body)
  })

  app.put('/stations/:stationId/passcode', {
    onRequest: requireAdmin,
    config: LIMITED_PER_CLIENT,
    schema: { summary: 'Change the passcode (admin)', body: passcodeChangeSchema },
    handler: ({ member, body }) => changePasscode(db, member, body.passcode)
  })

  app.get('/stations/:stationId/memberships', {
    onRequest: requireAdmin,
    schema: { summary: 'The members (admin)' },
    handler: async ({ member }) => ({ items: await listMembers(db, member.stationId) })
  })

  app.patch('/stations/:stationId/memberships/:membershipId', {
    onRequest: requireAdmin,
    schema: { summary: "Change a member's role (admin)", params: membershipParams, body: membershipChangeSchema },
    handler: ({ member, params, body }) => changeRole(db, member, params.membershipId, body.role)
  })

  app.delete('/stations/:stationId/memberships/:membershipId', {
    schema: { summary: 'Leave, or remove a member (admin)', params: membershipParams },
    async handler({ member, params }, reply) {
      await endMembership(db, member, params.membershipId)
      return reply.code(204).send()
    }
  })
}
