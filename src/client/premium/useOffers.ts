import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import {
  billingRoutes,
  PURCHASE_KIND_BY_PRODUCT_ID,
  type ProductId,
  type StoreName
} from '../../shared/protocol/billing'
import { createRefusal, RefusalError } from '../../shared/protocol/errors'
import { getLoadState, type LoadState } from '../api/load-state'
import { useTranslate } from '../i18n/useTranslate'
import type { SessionManager } from '../session/session-manager'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import type { Billing, Product } from './billing'

const SUBSCRIPTION_URLS: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions'
}

export interface Offer {
  productId: ProductId
  label: string
  /** The store's price with its period, such as "$9.99 a year". */
  priceLabel: string
  buyLabel: string
  /** The payment and renewal terms, which the stores require beside the buy button. */
  terms: string
}

export interface Offers extends LoadState {
  /** Omits the products that would add nothing to the user's tier. */
  offers: Offer[]
  selectedOffer: Offer | null
  selectOffer: (productId: ProductId) => void
  /** The store's page where a subscriber cancels; null on any other tier. */
  subscriptionUrl: string | null
}

/** Refuses when the server cannot verify this store's receipts, so that nobody pays for nothing. */
async function fetchProducts(sessions: SessionManager, billing: Billing): Promise<Product[]> {
  const { stores } = await sessions.sendRequest(billingRoutes.listStores, {})
  const products = stores.includes(billing.store) ? await billing.getProducts() : []
  if (products.length === 0) throw createRefusal('storeNotConfigured')
  return products
}

export function useOffers(billing: Billing): Offers {
  const { sessions } = useClient()
  const translate = useTranslate()
  const tier = useUser()?.premium ?? 'none'
  const [selectedProductId, selectOffer] = useState<ProductId>()
  const query = useQuery({
    queryKey: ['storeProducts'],
    queryFn: () => fetchProducts(sessions, billing),
    // A cached price could differ from the one on the payment sheet.
    gcTime: 0
  })

  function createOffer({ productId, displayPrice }: Product): Offer {
    const kind = PURCHASE_KIND_BY_PRODUCT_ID[productId]
    const store = translate(`premium.stores.${billing.store}`)
    return {
      productId,
      label: translate(`premium.offers.${kind}.label`),
      priceLabel: translate(`premium.offers.${kind}.price`, { price: displayPrice }),
      buyLabel: translate(`premium.offers.${kind}.buy`),
      terms: translate(
        tier === 'yearly' ? 'premium.subscriberTerms' : `premium.offers.${kind}.terms`,
        { store }
      )
    }
  }

  const offers = (query.data ?? [])
    .filter(
      ({ productId }) => tier !== 'lifetime' && tier !== PURCHASE_KIND_BY_PRODUCT_ID[productId]
    )
    .map(createOffer)
  const loadState = getLoadState(translate, query)
  const isStoreError = loadState.status === 'error' && !(query.error instanceof RefusalError)
  return {
    ...loadState,
    error: isStoreError ? translate('premium.storeUnreachable') : loadState.error,
    offers,
    selectedOffer: offers.find(offer => offer.productId === selectedProductId) ?? offers[0] ?? null,
    selectOffer,
    subscriptionUrl: tier === 'yearly' ? SUBSCRIPTION_URLS[billing.store] : null
  }
}
