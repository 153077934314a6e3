import { Check, ListPlus } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useAddToRoom } from '../../../client/playlists/useAddToRoom'
import { Button } from '../../ui/Button'
import styles from './PlaylistDetailScreen.module.css'

interface AddAllToRoomProps {
  playlistId: string
  /** Null outside a room. */
  roomName: string | null
}

export function AddAllToRoom({ playlistId, roomName }: AddAllToRoomProps): ReactNode {
  const translate = useTranslate()
  const { addState, isDisabled, addToRoom } = useAddToRoom({ playlistId })
  if (roomName === null)
    return <p className="secondary-text">{translate('playlists.add.noRoom')}</p>
  return (
    <div className={styles.addAll}>
      <Button
        variant="primary"
        icon={addState === 'added' ? Check : ListPlus}
        isBusy={addState === 'adding'}
        disabled={isDisabled}
        onClick={addToRoom}
      >
        {translate('playlists.add.all')}
      </Button>
      <p role="status" className="secondary-text">
        {isDisabled
          ? translate('common.reconnecting')
          : translate('playlists.add.target', { roomName })}
      </p>
    </div>
  )
}
