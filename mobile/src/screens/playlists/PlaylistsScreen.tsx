import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { usePlaylists } from '../../../../src/client/playlists/usePlaylists'
import type { RootScreenProps } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { Header } from '../../ui/Header'
import { PlusIcon } from '../../ui/icons'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { Screen } from '../../ui/Screen'
import { SignInPrompt } from '../account/SignInPrompt'
import { PlaylistSections } from './PlaylistSections'

export function PlaylistsScreen({ navigation }: RootScreenProps<'Playlists'>): ReactElement {
  const translate = useTranslate()
  const playlists = usePlaylists({
    onOpenNewForm: () => navigation.navigate('NewPlaylist'),
    onUpgrade: () => navigation.navigate('Upgrade')
  })
  const footer = playlists.status === 'ready' && (
    <Button
      icon={PlusIcon}
      label={translate('playlists.new')}
      onPress={playlists.startNewPlaylist}
    />
  )
  return (
    <Screen
      header={<Header title={translate('playlists.title')} />}
      footer={footer}
      isScrollable={false}
    >
      {playlists.isSignedIn ? (
        <LoadBoundary state={playlists}>
          <PlaylistSections playlists={playlists} />
        </LoadBoundary>
      ) : (
        <SignInPrompt message={translate('playlists.signInPrompt')} returnPath="/playlists" />
      )}
    </Screen>
  )
}
