import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useSaveRecap } from '../../../../src/client/playlists/useSaveRecap'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { ErrorText } from '../../ui/ErrorText'
import { CheckIcon, CircleAlertIcon, ListPlusIcon } from '../../ui/icons'

export function SaveRecapButton({ roomId }: { roomId: string }): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const { isSaving, error, savedPlaylistId, truncationWarning, saveRecap } = useSaveRecap({
    roomId,
    onSignIn: () => navigation.navigate('SignIn', { returnPath: `/rooms/${roomId}/recap` }),
    onUpgrade: () => navigation.navigate('Upgrade')
  })
  return (
    <>
      <ErrorText message={error} />
      {!!truncationWarning && (
        <Banner icon={CircleAlertIcon} isWarning message={truncationWarning} />
      )}
      {savedPlaylistId ? (
        <Button
          variant="tinted"
          icon={CheckIcon}
          label={translate('playlists.recap.open')}
          onPress={() => navigation.navigate('PlaylistDetail', { playlistId: savedPlaylistId })}
        />
      ) : (
        <Button
          icon={ListPlusIcon}
          label={translate('playlists.recap.save')}
          isLoading={isSaving}
          onPress={saveRecap}
        />
      )}
    </>
  )
}
