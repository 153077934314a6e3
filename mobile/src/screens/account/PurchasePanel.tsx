import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useIsPremium } from '../../../../src/client/premium/useIsPremium'
import { useOffers } from '../../../../src/client/premium/useOffers'
import { usePurchase } from '../../../../src/client/premium/usePurchase'
import { useClient } from '../../../../src/client/useClient'
import { useServices } from '../../platform/useServices'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { InfoIcon } from '../../ui/icons'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { RowGroup } from '../../ui/RowGroup'
import { Text } from '../../ui/Text'
import { RadioRow } from './RadioRow'

export function PurchasePanel(): ReactElement {
  const translate = useTranslate()
  const { showError } = useClient()
  const { billing } = useServices()
  const { offers, selectedOffer, selectOffer, subscriptionUrl, ...loadState } = useOffers(billing)
  const isPremium = useIsPremium()
  const purchase = usePurchase(billing)
  return (
    <>
      <LoadBoundary state={loadState}>
        {selectedOffer && (
          <>
            <RowGroup>
              {offers.map(offer => (
                <RadioRow
                  key={offer.productId}
                  title={offer.label}
                  description={offer.priceLabel}
                  isSelected={offer === selectedOffer}
                  disabled={purchase.isBuying}
                  onPress={() => selectOffer(offer.productId)}
                />
              ))}
            </RowGroup>
            <Button
              variant={isPremium ? 'secondary' : 'primary'}
              label={selectedOffer.buyLabel}
              isLoading={purchase.isBuying}
              disabled={purchase.isRestoring}
              onPress={() => purchase.buyProduct(selectedOffer.productId)}
            />
            <Text variant="caption" isCentered>
              {selectedOffer.terms}
            </Text>
          </>
        )}
      </LoadBoundary>
      {!!purchase.message && <Banner icon={InfoIcon} message={purchase.message} />}
      <Button
        variant="secondary"
        label={translate('premium.restore')}
        isLoading={purchase.isRestoring}
        onPress={purchase.restorePurchases}
      />
      {!!subscriptionUrl && (
        <Button
          role="link"
          variant="secondary"
          label={translate('premium.manageSubscription')}
          onPress={() => Linking.openURL(subscriptionUrl).catch(showError)}
        />
      )}
    </>
  )
}
