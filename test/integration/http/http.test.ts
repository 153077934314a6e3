import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { startTestServer } from '../../support/test-server'

let server
beforeAll(async () => {
  server = await startTestServer({
    environment: { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD' }
  })
})
afterAll(() => server.close())

describe('security headers', () => {
  test('the referrer policy lets the player receive a Referer', async () => {
    const { headers } = await fetch(`${server.url}/api/health`)
    expect(headers.get('Referrer-Policy')).toBe('strict-origin-when-cross-origin')
  })

  test.each(['script-src', 'frame-src'])('the CSP %s allows the player', async directive => {
    const { headers } = await fetch(`${server.url}/api/health`)
    expect(headers.get('Content-Security-Policy')).toMatch(
      new RegExp(`${directive} [^;]*https://www.youtube.com`)
    )
  })

  test.each([
    { path: '/cast', isAllowed: true },
    { path: '/tv', isAllowed: false }
  ])(
    'the CSP of $path allows the Cast platform socket: $isAllowed',
    async ({ path, isAllowed }) => {
      const { headers } = await fetch(`${server.url}${path}`)
      const policy = headers.get('Content-Security-Policy')
      expect(/connect-src [^;]*ws:\/\/localhost:\*/.test(policy)).toBe(isAllowed)
    }
  )
})

describe('link association files', () => {
  test('the iOS file names the app and its link paths', async () => {
    const { applinks } = await server.fetchJson('GET', '/.well-known/apple-app-site-association')
    expect(applinks.details).toEqual([
      {
        appIDs: ['TEAM123456.app.songround'],
        components: [{ '/': '/join/*' }, { '/': '/pair/*' }, { '/': '/sign-in/*' }]
      }
    ])
  })

  test('the Android file names the package and its certificates', async () => {
    const [statement] = await server.fetchJson('GET', '/.well-known/assetlinks.json')
    expect(statement.target).toEqual({
      namespace: 'android_app',
      package_name: 'app.songround',
      sha256_cert_fingerprints: ['AA:BB', 'CC:DD']
    })
  })
})

describe('query parameters', () => {
  test.each([
    ['/api/videos?q=paper&genre=', '/api/videos?q=paper'],
    ['/api/videos?q=&genre=pop', '/api/videos?genre=pop'],
    ['/api/videos?genre=K-pop', '/api/videos?genre=k-pop'],
    ['/api/public-playlists?q=&cursor=', '/api/public-playlists']
  ])('%s has the response of %s', async (path, canonicalPath) => {
    const { token } = await server.fetchJson('POST', '/api/sessions/guest', {
      body: { displayName: 'An' }
    })
    expect(await server.sendRequest('GET', path, { token })).toMatchObject({
      status: 200,
      body: await server.fetchJson('GET', canonicalPath, { token })
    })
  })
})

describe('malformed requests', () => {
  test('a body over 64 kB is refused with the limit', async () => {
    const response = await server.sendRequest('POST', '/api/sessions/guest', {
      body: { displayName: 'a'.repeat(70_000) }
    })
    expect(response).toMatchObject({
      status: 413,
      body: { error: { message: 'The request is larger than 64 kB' } }
    })
  })

  test('a body that is not JSON is refused', async () => {
    const response = await fetch(`${server.url}/api/sessions/guest`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{'
    })
    expect([response.status, (await response.json()).error.code]).toEqual([400, 'invalidRequest'])
  })

  test('an invalid percent-encoding in the path is refused', async () => {
    expect(await server.sendRequest('GET', '/join/%E0%A4%A')).toMatchObject({
      status: 400,
      body: { error: { code: 'invalidRequest' } }
    })
  })

  test('an unknown API path is not found', async () => {
    expect(await server.sendRequest('GET', '/api/unknown')).toMatchObject({
      status: 404,
      body: { error: { code: 'notFound' } }
    })
  })
})
