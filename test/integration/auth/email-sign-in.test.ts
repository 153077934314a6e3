import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { createSmtpMailer } from '../../../src/server/auth/mailer'
import { hashToken } from '../../../src/server/tokens'
import { MINUTE_MS } from '../../../src/shared/limits'
import { startLocalSmtpServer } from '../../fakes/local-smtp-server'
import { startTestServer } from '../../support/test-server'
import { dumpDatabase } from './dump-database'
import { expectRefusal } from './expect-refusal'
import { fetchAccount, generateEmailAddress } from './sign-in-steps'

let smtpServer, server, email
beforeAll(async () => {
  smtpServer = await startLocalSmtpServer()
  const mailer = createSmtpMailer({
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Songround <hello@songround.test>'
  })
  server = await startTestServer({ dependencies: { mailer } })
})
beforeEach(() => {
  email = generateEmailAddress()
})
afterAll(async () => {
  await server.close()
  await smtpServer.close()
})

async function requestLink(fields = {}) {
  await server.fetchJson('POST', '/api/sign-in-links', { body: { email, ...fields } })
  const message = smtpServer.messages.at(-1)
  const [url, signInToken] = message.text.match(/http\S+\/sign-in\/(\S+)/)
  return { message, url, signInToken }
}

function consumeLink({ signInToken }) {
  return server.fetchJson('POST', '/api/sessions/email', { body: { signInToken } })
}

describe('the link', () => {
  test('it creates a free account with the address', async () => {
    const session = await consumeLink(await requestLink())
    expect(await fetchAccount(server, session)).toMatchObject({
      email,
      user: { displayName: 'An', isAnonymous: false, premium: 'none' }
    })
  })

  test('it works for one of five simultaneous requests', async () => {
    const link = await requestLink()
    const results = await Promise.allSettled(Array.from({ length: 5 }, () => consumeLink(link)))
    expect(results.flatMap(result => result.reason?.protocolError.code ?? [])).toEqual(
      Array(4).fill('signInLinkInvalid')
    )
  })

  test('it works after 14 minutes', async () => {
    const link = await requestLink()
    await server.advanceClock(14 * MINUTE_MS)
    expect(await fetchAccount(server, await consumeLink(link))).toMatchObject({ email })
  })

  test('it expires after 15 minutes, before any cleanup', async () => {
    const link = await requestLink()
    server.app.clock.advanceTime(15 * MINUTE_MS)
    await expectRefusal(consumeLink(link), 'signInLinkInvalid')
  })

  test("a mail scanner's HEAD and GET do not consume it", async () => {
    const link = await requestLink()
    for (const method of ['HEAD', 'GET']) await (await fetch(link.url, { method })).text()
    expect(await fetchAccount(server, await consumeLink(link))).toMatchObject({ email })
  })

  test('its token is stored only as a hash', async () => {
    const { signInToken } = await requestLink()
    const dump = await dumpDatabase(server)
    expect(dump).toContain(hashToken(signInToken))
    expect(dump).not.toContain(signInToken)
  })

  test('it is deleted with its address once expired', async () => {
    await requestLink()
    await server.advanceClock(15 * MINUTE_MS)
    expect(await dumpDatabase(server)).not.toContain(email)
  })

  test('it returns the path from which it was requested', async () => {
    const link = await requestLink({ returnPath: '/pair/ABCD2345' })
    expect((await consumeLink(link)).returnPath).toBe('/pair/ABCD2345')
  })

  test.each(['https://example.com', '//example', '/\\example'])(
    'the returnPath %s is refused',
    async returnPath => {
      await expectRefusal(requestLink({ returnPath }), 'invalidRequest', { field: 'returnPath' })
    }
  )

  test('it cannot rename an existing account', async () => {
    await consumeLink(await requestLink({ displayName: 'Bảo' }))
    const { user } = await consumeLink(await requestLink({ displayName: 'Other' }))
    expect(user.displayName).toBe('Bảo')
  })
})

describe('the address', () => {
  test('case, surrounding spaces and invisible characters give the same account', async () => {
    const { user } = await consumeLink(await requestLink())
    const link = await requestLink({ email: `\u200e ${email.toUpperCase()}\u00a0\n` })
    expect(link.message.to.text).toBe(email)
    expect((await consumeLink(link)).user.id).toBe(user.id)
  })

  test.each(["o'brien@example.com", 'an+karaoke@mail.example.com'])(
    '%s receives its link',
    async address => {
      const { message } = await requestLink({ email: address })
      expect(message.to.text).toBe(address)
    }
  )

  test.each([
    '',
    'an@example',
    'an@example,com',
    'an@example.com, bao@example.com',
    'an@example.com\r\nBcc: bao@example.com',
    '<b>an</b>@example.com',
    `${'a'.repeat(250)}@example.com`
  ])('%j is refused', async address => {
    await expectRefusal(requestLink({ email: address }), 'invalidEmail')
  })

  test.each([
    [550, 'emailRejected'],
    [451, 'emailUnavailable']
  ])('SMTP status %i is reported as %s', async (status, expectedCode) => {
    smtpServer.refusalStatusByRecipient.set(email, status)
    await expectRefusal(requestLink(), expectedCode)
  })

  test('the sixth email in an hour is refused, however the address is typed', async () => {
    await Promise.all(Array.from({ length: 5 }, () => requestLink()))
    await expectRefusal(requestLink({ email: email.toUpperCase() }), 'tooManyRequests', {
      limit: 5
    })
  })

  test('an email that could not be sent does not count towards the limit', async () => {
    smtpServer.refusalStatusByRecipient.set(email, 451)
    await Promise.allSettled(Array.from({ length: 5 }, () => requestLink()))
    smtpServer.refusalStatusByRecipient.delete(email)
    expect((await requestLink()).message.to.text).toBe(email)
  })
})

describe('the message', () => {
  test.each([
    [undefined, 'Sign in to Songround', 'expires in 15 minutes'],
    ['vi', 'Đăng nhập Songround', 'hết hạn sau 15 phút']
  ])('with language %s, its subject is "%s"', async (language, subject, expiryText) => {
    const { message } = await requestLink({ language })
    expect(message).toMatchObject({
      subject,
      text: expect.stringContaining(expiryText),
      html: expect.stringContaining(expiryText)
    })
  })

  test('its button links to PUBLIC_URL', async () => {
    const { message, signInToken } = await requestLink()
    expect(message.html).toContain(`href="${server.url}/sign-in/${signInToken}"`)
  })

  test('it omits the name that the requester typed', async () => {
    const { message } = await requestLink({ displayName: '<a href=x>Prize</a>' })
    expect(message.html + message.text).not.toContain('Prize')
  })
})
