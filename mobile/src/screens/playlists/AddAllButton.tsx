import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useAddToRoom } from '../../../../src/client/playlists/useAddToRoom'
import { Button } from '../../ui/Button'
import { CheckIcon, ListPlusIcon } from '../../ui/icons'
import { Text } from '../../ui/Text'

interface AddAllButtonProps {
  playlistId: string
  /** Null outside a room. */
  roomName: string | null
}

export function AddAllButton({ playlistId, roomName }: AddAllButtonProps): ReactElement {
  const translate = useTranslate()
  const { addState, isDisabled, addToRoom } = useAddToRoom({ playlistId })
  if (roomName === null)
    return (
      <Text variant="caption" isCentered>
        {translate('playlists.add.noRoom')}
      </Text>
    )
  return (
    <>
      <Text variant="caption" isCentered numberOfLines={1}>
        {isDisabled
          ? translate('common.reconnecting')
          : translate('playlists.add.target', { roomName })}
      </Text>
      <Button
        icon={addState === 'added' ? CheckIcon : ListPlusIcon}
        label={translate('playlists.add.all')}
        isLoading={addState === 'adding'}
        disabled={isDisabled}
        onPress={addToRoom}
      />
    </>
  )
}
