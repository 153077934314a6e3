import type { TFunction } from 'i18next'
import { useState } from 'react'
import { SECOND_MS } from '../../shared/limits'
import type { PremiumKind } from '../../shared/protocol/accounts'
import type { ProductId } from '../../shared/protocol/billing'
import { hasErrorCode } from '../../shared/protocol/errors'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useDebouncedValue } from '../hooks/useDebouncedValue'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import type { Billing } from './billing'
import { redeemPurchase } from './redeem-purchase'

export const SLOW_VERIFICATION_THRESHOLD_MS = 6 * SECOND_MS

export interface Purchase {
  isBuying: boolean
  isRestoring: boolean
  /** Why the latest purchase or restore has not changed the tier. */
  message: string | null
  buyProduct: (productId: ProductId) => void
  restorePurchases: () => void
}

function describeVerificationError(translate: TFunction, error: unknown): string {
  const isStoreAnswer = hasErrorCode(
    error,
    'purchasePending',
    'purchaseExpired',
    'purchaseRevoked',
    'purchaseOwnedByOtherAccount'
  )
  return isStoreAnswer ? translateError(translate, error) : translate('premium.verificationFailed')
}

/** Requires a signed-in user. */
export function usePurchase(billing: Billing): Purchase {
  const client = useClient()
  const translate = useTranslate()
  const user = useUser()
  const [outcome, setOutcome] = useState<{ message: string; tier?: PremiumKind } | null>(null)
  const [isVerifying, setIsVerifying] = useState(false)
  const hasThresholdPassed = useDebouncedValue(isVerifying, SLOW_VERIFICATION_THRESHOLD_MS)

  /** `message` disappears when the tier changes, as it does when a pending purchase completes. */
  function showMessage(message: string): void {
    setOutcome({ message, tier: user?.premium })
  }

  const buyTask = useAsyncTask(async (productId: ProductId) => {
    if (!user) return
    setOutcome(null)
    const result = await billing.purchase(productId, user.id).catch(() => null)
    if (!result) return showMessage(translate('premium.purchaseFailed'))
    if (result.status === 'cancelled') return
    if (result.status === 'pending') return showMessage(translate('errors.purchasePending'))
    setIsVerifying(true)
    await redeemPurchase(client, billing, result.transaction).catch(error =>
      showMessage(describeVerificationError(translate, error))
    )
    setIsVerifying(false)
  })

  const restoreTask = useAsyncTask(async () => {
    setOutcome(null)
    setIsVerifying(false)
    const transactions = await billing.restore().catch(() => null)
    if (!transactions) return showMessage(translate('premium.storeUnreachable'))
    if (transactions.length === 0) return showMessage(translate('premium.nothingToRestore'))
    const errors: unknown[] = []
    for (const transaction of transactions) {
      await redeemPurchase(client, billing, transaction).catch(error => errors.push(error))
    }
    if (errors.length > 0) showMessage(describeVerificationError(translate, errors[0]))
    else client.platform.showToast(translate('premium.restored'), 'success')
  })

  function getMessage(): string | null {
    if (isVerifying && hasThresholdPassed) return translate('premium.verificationSlow')
    return outcome && outcome.tier === user?.premium ? outcome.message : null
  }

  return {
    isBuying: buyTask.isPending,
    isRestoring: restoreTask.isPending,
    message: getMessage(),
    buyProduct: productId => void buyTask.runTask(productId),
    restorePurchases: () => void restoreTask.runTask()
  }
}
