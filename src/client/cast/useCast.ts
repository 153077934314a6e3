import { useEffect } from 'react'
import type { Notice } from '../action'
import { useTranslate } from '../i18n/useTranslate'
import { useSnapshot } from '../room/useSnapshot'
import { useStore } from '../useStore'
import type { CastController } from './cast-controller'
import { canShowCastDialog, type CastAvailability } from './cast-sender'

export interface Cast {
  availability: CastAvailability
  /** "Cast", "Connecting…" or "Casting to Living Room TV". */
  label: string
  description: string
  isConnecting: boolean
  /** True while connecting or connected. The dialog then offers Stop casting. */
  hasSession: boolean
  canShowDialog: boolean
  showDialog: () => void
  notice: Notice | null
}

/** The Cast row of the Screens sheet. */
export function useCast(controller: CastController): Cast {
  const translate = useTranslate()
  const roomId = useSnapshot(({ room }) => room.id)
  const { availability, isConnecting, display, notice } = useStore(controller.store, state => state)

  useEffect(() => {
    controller.hasNoticeView = true
    return () => {
      controller.hasNoticeView = false
    }
  }, [controller])

  function getTexts(): Pick<Cast, 'label' | 'description'> {
    if (isConnecting) {
      return {
        label: translate('screens.cast.connecting'),
        description: translate('screens.cast.connectingHint')
      }
    }
    if (display) {
      return {
        label: translate('screens.cast.casting', { name: display.name }),
        description: translate('screens.cast.castingHint')
      }
    }
    return {
      label: translate('screens.cast.label'),
      description: translate(`screens.cast.availability.${availability}`)
    }
  }

  function getNotice(): Notice | null {
    if (notice) return { message: notice, actions: [] }
    if (!display || display.roomId === roomId) return null
    return {
      message: translate('screens.cast.otherRoom', { name: display.name }),
      actions: [
        { label: translate('screens.cast.move'), onSelect: () => controller.moveToOpenRoom() }
      ]
    }
  }

  return {
    ...getTexts(),
    availability,
    isConnecting,
    hasSession: isConnecting || display !== null,
    canShowDialog: canShowCastDialog(availability),
    showDialog: () => controller.sender.showDialog(),
    notice: getNotice()
  }
}
