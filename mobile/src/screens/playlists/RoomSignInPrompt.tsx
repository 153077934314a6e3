import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useSnapshot } from '../../../../src/client/room/useSnapshot'
import { useCloseRoute } from '../../navigation/useCloseRoute'
import { SignInPrompt } from '../account/SignInPrompt'

/** Leads a guest from a sheet above the room to Sign-in, and from there back to the room. */
export function RoomSignInPrompt(): ReactElement {
  const translate = useTranslate()
  const closeSheet = useCloseRoute()
  const returnPath = useSnapshot(({ room }) => `/rooms/${room.id}`) ?? '/'
  return (
    <SignInPrompt
      message={translate('playlists.signInPrompt')}
      returnPath={returnPath}
      onLeave={closeSheet}
    />
  )
}
