import type { ReactElement } from 'react'
import { FlatList } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useRecap, type RecapSongRow } from '../../../../src/client/recap/useRecap'
import type { RootScreenProps } from '../../navigation/routes'
import { Badge } from '../../ui/Badge'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { ErrorState } from '../../ui/ErrorState'
import { Header } from '../../ui/Header'
import { MusicIcon, StarIcon } from '../../ui/icons'
import { LoadingState } from '../../ui/LoadingState'
import { Screen } from '../../ui/Screen'
import { SongRow } from '../../ui/SongRow'
import { Text } from '../../ui/Text'
import { colors, commonStyles } from '../../ui/theme'
import { SignInPrompt } from '../account/SignInPrompt'
import { SaveRecapButton } from '../playlists/SaveRecapButton'
import { AccessDenied } from '../room/AccessDenied'
import { RecapSummary } from './RecapSummary'

function renderSong({ item }: { item: RecapSongRow }): ReactElement {
  const details = (
    <>
      <Text variant="caption">{item.singerName}</Text>
      <Text variant="time">{item.durationLabel}</Text>
      {!!item.scoreLabel && <Badge icon={StarIcon} color={colors.accent} label={item.scoreLabel} />}
    </>
  )
  return <SongRow title={item.title} thumbUrl={item.thumbUrl} details={details} />
}

export function RecapScreen({ navigation, route }: RootScreenProps<'Recap'>): ReactElement {
  const translate = useTranslate()
  const { roomId } = route.params
  const recap = useRecap(roomId)
  const header = <Header title={translate('room.recap.title')} />
  if (!recap.hasSession) {
    return (
      <Screen header={header}>
        <SignInPrompt
          message={translate('room.recap.signInPrompt')}
          returnPath={`/rooms/${roomId}/recap`}
        />
      </Screen>
    )
  }
  if (recap.deniedMessage) {
    return (
      <Screen header={header}>
        <AccessDenied message={recap.deniedMessage} rejoinCode={null} />
      </Screen>
    )
  }

  const emptyState = recap.emptyMessage ? (
    <EmptyState icon={MusicIcon} message={recap.emptyMessage}>
      <Button label={translate('common.goHome')} onPress={navigation.popToTop} />
    </EmptyState>
  ) : null
  return (
    <Screen
      header={header}
      footer={recap.songRows.length > 0 && <SaveRecapButton roomId={roomId} />}
      isScrollable={false}
    >
      {recap.status === 'loading' && <LoadingState />}
      {!!recap.error && <ErrorState message={recap.error} onRetry={recap.retryLoad} />}
      {recap.status === 'ready' && (
        <FlatList
          data={recap.songRows}
          renderItem={renderSong}
          ListHeaderComponent={<RecapSummary recap={recap} />}
          ListEmptyComponent={emptyState}
          contentContainerStyle={[commonStyles.column, commonStyles.listContent]}
        />
      )}
    </Screen>
  )
}
