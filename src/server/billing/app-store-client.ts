import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status
} from '@apple/app-store-server-library'
import { isSubscription } from '../../shared/protocol/billing'
import { EXTERNAL_REQUEST_TIMEOUT_MS } from '../auth/external-service'
import type { ServerConfig } from '../config'
import type { AppStoreConfig } from './billing-config'
import type { PurchaseReference, PurchaseState } from './receipt-verifier'

const API_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com'
}

const STATUS_BY_SUBSCRIPTION_STATUS: Record<number, PurchaseState['status']> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'active',
  [Status.REVOKED]: 'revoked'
}

type LibraryResponse = Awaited<ReturnType<AppStoreServerAPIClient['makeFetchRequest']>>

/** The App Store Server API in one environment. */
export class AppStoreClient extends AppStoreServerAPIClient {
  readonly signedDataVerifier: SignedDataVerifier
  private readonly apiUrl: string

  constructor(
    config: AppStoreConfig & Pick<ServerConfig, 'APP_ID'>,
    environment: keyof typeof API_URLS,
    private readonly fetchResource: typeof fetch
  ) {
    const { APP_ID, APP_STORE_KEY_FILE, APP_STORE_KEY_ID, APP_STORE_ISSUER_ID } = config
    super(APP_STORE_KEY_FILE, APP_STORE_KEY_ID, APP_STORE_ISSUER_ID, APP_ID, environment)
    this.apiUrl = API_URLS[environment]
    // Premium is granted only on data fetched from Apple over TLS, so OCSP would add no assurance.
    const enableOnlineChecks = false
    this.signedDataVerifier = new SignedDataVerifier(
      config.APP_STORE_ROOT_CERTIFICATE_FILES,
      enableOnlineChecks,
      environment,
      APP_ID,
      config.APP_STORE_APP_APPLE_ID
    )
  }

  fetchPurchaseState({ productId, transactionId }: PurchaseReference): Promise<PurchaseState> {
    return isSubscription(productId)
      ? this.fetchSubscriptionState(transactionId)
      : this.fetchOneTimePurchaseState(transactionId)
  }

  /** The library's own request has no timeout. It reads only `ok`, `status` and `json`. */
  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>
  ): Promise<LibraryResponse> {
    const signal = AbortSignal.timeout(EXTERNAL_REQUEST_TIMEOUT_MS)
    const url = `${this.apiUrl}${path}?${query}`
    const response = await this.fetchResource(url, { method, body, headers, signal })
    return response as unknown as LibraryResponse
  }

  private async fetchSubscriptionState(transactionId: string): Promise<PurchaseState> {
    const { data: groups = [] } = await this.getAllSubscriptionStatuses(transactionId)
    const subscription = groups
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === transactionId)
    if (!subscription)
      throw new Error('App Store lastTransactions omits the requested transactionId')
    const {
      status = Status.EXPIRED,
      signedTransactionInfo = '',
      signedRenewalInfo = ''
    } = subscription
    const transaction =
      await this.signedDataVerifier.verifyAndDecodeTransaction(signedTransactionInfo)
    const renewal = await this.signedDataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
    return {
      status: STATUS_BY_SUBSCRIPTION_STATUS[status] ?? 'expired',
      expiresAt: Math.max(transaction.expiresDate ?? 0, renewal.gracePeriodExpiresDate ?? 0),
      accountId: transaction.appAccountToken?.toLowerCase() ?? null
    }
  }

  private async fetchOneTimePurchaseState(transactionId: string): Promise<PurchaseState> {
    const { signedTransactionInfo = '' } = await this.getTransactionInfo(transactionId)
    const transaction =
      await this.signedDataVerifier.verifyAndDecodeTransaction(signedTransactionInfo)
    return {
      status: transaction.revocationDate ? 'revoked' : 'active',
      expiresAt: null,
      accountId: transaction.appAccountToken?.toLowerCase() ?? null
    }
  }
}
