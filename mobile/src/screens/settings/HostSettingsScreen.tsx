import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useHostSettings } from '../../../../src/client/settings/useHostSettings'
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation'
import { useRoomNavigation } from '../../navigation/useRoomNavigation'
import { bindField } from '../../ui/bind-field'
import { Button } from '../../ui/Button'
import { Header } from '../../ui/Header'
import { LoadingState } from '../../ui/LoadingState'
import { PremiumBadge } from '../../ui/PremiumBadge'
import { RoomPasswordField } from '../../ui/RoomPasswordField'
import { RowGroup } from '../../ui/RowGroup'
import { Screen } from '../../ui/Screen'
import { SectionTitle } from '../../ui/SectionTitle'
import { commonStyles } from '../../ui/theme'
import { ReconnectingBanner } from '../room/ReconnectingBanner'
import { ModeratorList } from './ModeratorList'
import { QueueRules } from './QueueRules'
import { ToggleRow } from './ToggleRow'

export function HostSettingsScreen(): ReactElement {
  const translate = useTranslate()
  const settings = useHostSettings(useRoomNavigation())
  useDiscardConfirmation(!!settings?.password?.value)
  const header = (
    <>
      <Header title={translate('room.settings.title')} />
      {settings?.isDisabled && <ReconnectingBanner />}
    </>
  )
  if (!settings)
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    )

  const { isDisabled } = settings
  return (
    <Screen header={header}>
      <QueueRules controls={settings} disabled={isDisabled}>
        <ToggleRow
          toggle={settings.scoringToggle}
          badge={settings.needsPremiumForScoring && <PremiumBadge />}
          disabled={isDisabled}
        />
      </QueueRules>
      <SectionTitle>{translate('room.settings.accessSection')}</SectionTitle>
      <RowGroup>
        <ToggleRow toggle={settings.lockToggle} disabled={isDisabled} />
        <ToggleRow toggle={settings.passwordToggle} disabled={isDisabled} />
        {settings.password && (
          <View style={commonStyles.cardContent}>
            <RoomPasswordField
              {...bindField(settings.password)}
              hint={settings.passwordHint}
              onSubmitEditing={settings.savePassword}
            />
            <Button
              variant="tinted"
              isCompact
              label={translate('room.settings.savePassword')}
              disabled={isDisabled}
              isLoading={settings.isSavingPassword}
              onPress={settings.savePassword}
            />
          </View>
        )}
      </RowGroup>
      <SectionTitle>{translate('room.settings.moderators')}</SectionTitle>
      <ModeratorList settings={settings} />
      <Button
        variant="danger"
        label={translate('room.settings.endNight')}
        disabled={isDisabled}
        onPress={settings.endNight}
      />
    </Screen>
  )
}
