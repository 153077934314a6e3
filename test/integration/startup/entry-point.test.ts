import { execFile } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { isBuiltin } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { difference } from 'es-toolkit'
import { afterAll, describe, expect, test } from 'vitest'
import { BUILD_DIRECTORY } from '../../../build-directory.config'
import { createDatabase, dropDatabase } from '../../../dev/database'
import { dependencies } from '../../../package.json'
import type { Environment } from '../../../src/server/config'
import { createProductionServer } from '../../support/production-server'
import { startTcpProxy } from '../../support/tcp-proxy'
import { generateTestDatabaseUrl } from '../../support/test-database'

const SERVER_DIRECTORY = join(BUILD_DIRECTORY, 'server')
const PASSWORD = 'hunter2'

const databaseUrl = generateTestDatabaseUrl()
await createDatabase(databaseUrl)
afterAll(() => dropDatabase(databaseUrl))

async function expectStartupFailure(overrides: Environment, expectedText: string) {
  const { environment } = await createProductionServer({ databaseUrl, environment: overrides })
  const { code, stdout, stderr } = await promisify(execFile)(
    process.execPath,
    [join(SERVER_DIRECTORY, 'main.js')],
    { cwd: tmpdir(), env: { ...environment, LOG_LEVEL: 'warn' }, timeout: 50_000 }
  ).catch(error => error)

  expect(code).toBe(1)
  expect((stdout + stderr).trim().split('\n')).toEqual([expect.stringContaining(expectedText)])
  expect(stderr).not.toContain(PASSWORD)
}

describe.concurrent('the production server exits with one line and no password', () => {
  test.for([
    ['DATABASE_URL', 'refuseConnections', 'mysql', '/songround'],
    ['DATABASE_URL', 'hangConnections', 'mysql', '/songround'],
    ['REDIS_URL', 'refuseConnections', 'redis', ''],
    ['REDIS_URL', 'hangConnections', 'redis', '']
  ])('for %s after %s', async ([variableName, injectFault, protocol, path], context) => {
    const proxy = await startTcpProxy(databaseUrl)
    context.onTestFinished(() => proxy.refuseConnections())
    proxy[injectFault]()
    const address = new URL(proxy.url).host + path

    await expectStartupFailure(
      { [variableName]: `${protocol}://app:${PASSWORD}@${address}` },
      `Cannot connect to ${variableName} (${protocol}://app@${address}): `
    )
  })

  test('for a missing setting', () =>
    expectStartupFailure({ SMTP_URL: undefined }, 'SMTP_URL is not set'))

  test('for a password with an unencoded percent sign', () =>
    expectStartupFailure(
      { DATABASE_URL: `mysql://app:${PASSWORD}%@${new URL(databaseUrl).host}/songround` },
      'DATABASE_URL: must have its special characters percent-encoded'
    ))
})

test('the server build imports production dependencies only', () => {
  const packageNames = readdirSync(SERVER_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(join(SERVER_DIRECTORY, path), 'utf8'))
    .flatMap(source => source.match(/(?<=(^import .*|import\()")(@[\w.-]+\/)?\w[\w.:-]*/gm) ?? [])
    .filter(name => !isBuiltin(name))

  expect(packageNames).toContain('express')
  expect(difference(packageNames, Object.keys(dependencies))).toEqual([])
})
