import {
  APIException,
  Environment,
  VerificationException,
  VerificationStatus
} from '@apple/app-store-server-library'
import type { Receipt } from '../../shared/protocol/billing'
import { createRefusal } from '../../shared/protocol/errors'
import type { ServerConfig } from '../config'
import { AppStoreClient } from './app-store-client'
import type { AppStoreConfig, BillingConfig } from './billing-config'
import type { PurchaseReference, PurchaseState, StoreVerifier } from './receipt-verifier'

/** The library's exceptions have empty messages. */
function convertLibraryError(error: unknown): unknown {
  if (error instanceof VerificationException) {
    return new Error(`App Store response failed verification: ${VerificationStatus[error.status]}`)
  }
  if (!(error instanceof APIException)) return error
  return new Error(`App Store returned status ${error.httpStatusCode}, errorCode ${error.apiError}`)
}

export function createAppStoreVerifier(
  config: AppStoreConfig & BillingConfig & Pick<ServerConfig, 'APP_ID'>,
  fetchResource: typeof fetch
): StoreVerifier {
  const productionClient = new AppStoreClient(config, Environment.PRODUCTION, fetchResource)
  const sandboxClient = config.APP_STORE_ACCEPT_SANDBOX
    ? new AppStoreClient(config, Environment.SANDBOX, fetchResource)
    : null

  /** Tries the configured environments; for an Xcode one the library would skip the signature. */
  async function decodeReceipt({ token, productId }: Receipt): Promise<PurchaseReference> {
    for (const client of [productionClient, sandboxClient]) {
      const transaction = await client?.signedDataVerifier
        .verifyAndDecodeTransaction(token)
        .catch(() => null)
      const transactionId = transaction?.originalTransactionId
      if (transactionId && transaction.productId === productId) {
        return { store: 'apple', isSandbox: client === sandboxClient, transactionId, productId }
      }
    }
    throw createRefusal('receiptInvalid')
  }

  async function fetchPurchaseState(reference: PurchaseReference): Promise<PurchaseState> {
    const client = reference.isSandbox ? sandboxClient : productionClient
    if (!client) return { status: 'revoked', expiresAt: null, accountId: null }
    return client.fetchPurchaseState(reference).catch(error => {
      throw convertLibraryError(error)
    })
  }

  return {
    fetchPurchaseState,
    async verifyReceipt(receipt) {
      const reference = await decodeReceipt(receipt)
      return { ...reference, ...(await fetchPurchaseState(reference)) }
    }
  }
}
