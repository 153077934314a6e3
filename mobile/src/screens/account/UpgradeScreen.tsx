import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useTiers } from '../../../../src/client/premium/useTiers'
import { Banner } from '../../ui/Banner'
import { ConsentLine } from '../../ui/ConsentLine'
import { Header } from '../../ui/Header'
import { CrownIcon } from '../../ui/icons'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'
import { PurchasePanel } from './PurchasePanel'
import { SignInPrompt } from './SignInPrompt'
import { TierTable } from './TierTable'

export function UpgradeScreen(): ReactElement {
  const translate = useTranslate()
  const { isSignedIn, premiumStatus, featureRows } = useTiers()
  return (
    <Screen header={<Header title={translate('premium.title')} />}>
      <View>
        <Text role="heading" variant="title">
          {translate('premium.headline')}
        </Text>
        <Text variant="small">{translate('premium.description')}</Text>
      </View>
      {!!premiumStatus && <Banner icon={CrownIcon} message={premiumStatus} />}
      <TierTable rows={featureRows} />
      {isSignedIn ? (
        <PurchasePanel />
      ) : (
        <SignInPrompt message={translate('premium.signInPrompt')} returnPath="/upgrade" />
      )}
      <ConsentLine />
    </Screen>
  )
}
