import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { identityConfigSchema, mailConfigSchema } from '../../../src/server/auth/auth-config'
import { billingConfigSchema } from '../../../src/server/billing/billing-config'
import { catalogConfigSchema } from '../../../src/server/catalog/catalog-config'
import { serverConfigSchema } from '../../../src/server/config'

test('.env.example lists exactly the variables that the server and the tests read', () => {
  const schemas = [
    serverConfigSchema,
    mailConfigSchema,
    catalogConfigSchema,
    identityConfigSchema,
    billingConfigSchema
  ]
  const expectedNames = [...schemas.flatMap(schema => Object.keys(schema.shape)), 'CHROMIUM_PATH']

  const exampleText = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8')

  expect(new Set(exampleText.match(/(?<=^#)\w+(?==)/gm))).toEqual(new Set(expectedNames))
})
