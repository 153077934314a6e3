import { expect, onTestFinished, test, vi } from 'vitest'
import { DAY_MS } from '../../../src/shared/limits'
import { createCannedReceipt } from '../../fakes/canned-receipt'
import { FakeReceiptVerifier } from '../../fakes/fake-receipt-verifier'
import { startTestServer } from '../../support/test-server'

test('two servers that run the billing job together ask the store once', async () => {
  const receiptVerifier = new FakeReceiptVerifier()
  const dependencies = { receiptVerifier }
  const server = await startTestServer({ dependencies })
  onTestFinished(() => server.close())
  const peer = await startTestServer({
    dependencies,
    environment: { DATABASE_URL: server.databaseUrl }
  })
  onTestFinished(() => peer.app.close())
  const { token, user } = await server.createAccountSession()
  const body = createCannedReceipt('premium_yearly', user.id)
  await server.fetchJson('POST', '/api/purchases', { token, body })
  const fetchPurchaseState = vi.spyOn(receiptVerifier, 'fetchPurchaseState')

  await Promise.all([server.advanceClock(365 * DAY_MS), peer.advanceClock(365 * DAY_MS)])

  expect(fetchPurchaseState).toHaveBeenCalledOnce()
})
