import { resolve } from 'node:path'
import express from 'express'
import * as z from 'zod/mini'
import type { ServerContext } from '../src/server/context'
import { DAY_MS } from '../src/shared/limits'
import { createSignInUrl } from '../src/shared/links'
import { emailSchema, premiumKindSchema, sessionSchema } from '../src/shared/protocol/accounts'
import { displayNameSchema } from '../src/shared/protocol/fields'
import type { RouteTable } from '../src/shared/protocol/route'
import { createAppSignInUrl, renderDevPage } from './dev-page'
import type { InboxMessage, MailInbox } from './mail-inbox'
import { createTestSignInToken, TEST_LOGINS } from './test-logins'

const YEAR_MS = 365 * DAY_MS
const ASSET_DIRECTORIES = ['../assets', '../mobile/assets/fonts']

const devRoutes = {
  createSession: {
    method: 'post',
    path: '/dev/sessions',
    access: 'public',
    input: z.object({ displayName: displayNameSchema, premium: z.optional(premiumKindSchema) }),
    output: sessionSchema
  },
  listMessages: {
    method: 'get',
    path: '/dev/mail',
    access: 'public',
    input: z.object({ to: z.optional(emailSchema) }),
    output: z.object({ messages: z.array(z.custom<InboxMessage>()) })
  }
} as const satisfies RouteTable

export function addAccountRoutes(context: ServerContext, mailInbox: MailInbox): void {
  const { api, clock, sessions } = context

  api.addRoute(devRoutes.createSession, ({ input }) => {
    const premiumUntil = input.premium === 'yearly' ? new Date(clock.getTime() + YEAR_MS) : null
    return sessions.createUserSession({ ...input, isAnonymous: false, premiumUntil })
  })

  api.addRoute(devRoutes.listMessages, async ({ input }) => ({
    messages: mailInbox.listMessages(input.to)
  }))

  api.expressRouter.get('/dev', (_request, response) => {
    response.set('Cache-Control', 'no-store').send(renderDevPage(mailInbox.listMessages()))
  })

  for (const directory of ASSET_DIRECTORIES) {
    api.expressRouter.use('/dev/assets', express.static(resolve(import.meta.dirname, directory)))
  }

  for (const login of TEST_LOGINS) {
    api.expressRouter.get(`/dev/logins/${login.id}`, async (request, response) => {
      const token = await createTestSignInToken(context, login)
      const isForApp = request.query.client === 'app'
      response.redirect(isForApp ? createAppSignInUrl(token) : createSignInUrl('', token))
    })
  }
}
