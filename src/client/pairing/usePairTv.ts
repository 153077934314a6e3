import { useEffect, useState } from 'react'
import { formatPairCode } from '../../shared/codes'
import { hasErrorCode, RefusalError } from '../../shared/protocol/errors'
import type { RoomSummary } from '../../shared/protocol/rooms'
import { isActiveMember } from '../../shared/room/members'
import type { ButtonAction, Notice } from '../action'
import { usePublicConfig } from '../api/usePublicConfig'
import type { RoomConnection } from '../connection/room-connection'
import { useAsyncTask } from '../forms/useAsyncTask'
import type { TextField } from '../forms/useTextField'
import { useScanFilter } from '../hooks/useScanFilter'
import { useTranslate } from '../i18n/useTranslate'
import { useClient } from '../useClient'
import { useDisplayLookup } from './useDisplayLookup'
import { useHostedRooms } from './useHostedRooms'

interface PairTvOptions {
  /** The room that Pair TV was opened from. Without it, the user chooses among hosted rooms. */
  roomId?: string
  /** The code of an opened `/pair` link. It is looked up, and never paired without confirmation. */
  linkPairCode?: string
  onPaired: (roomId: string) => void
  /** `returnPath` leads back to this screen. */
  onSignIn: (returnPath: string) => void
  onCreateRoom: (returnPath: string) => void
  /** Opens Join, after the user entered a room's code and chose to join it. */
  onJoinRoom: (roomCode: string) => void
}

export interface PairConfirmation {
  /** Names the screen and the room. */
  question: string
  /** The code as the TV shows it. */
  pairCodeLabel: string
  /** Empty unless the user hosts several open rooms. */
  roomChoices: (ButtonAction & { id: string; isSelected: boolean })[]
  isConnecting: boolean
  connectTv: () => void
  cancelPairing: () => void
}

export interface PairTv {
  /** `input` shows the scanner and `code`; `refused` shows only `notice`. */
  step: 'loading' | 'refused' | 'input' | 'confirm'
  /** Tells the user which address to open on the TV. */
  instructions: string
  code: TextField
  /** The latest mistake or refusal, at any step. */
  notice: Notice | null
  isLookingUp: boolean
  submitCode: () => void
  /** Accepts the text of every camera frame. */
  handleScannedText: (text: string) => void
  /** Set at the `confirm` step. */
  confirmation: PairConfirmation | null
}

function isHostInRoom(connection: RoomConnection, { id, hostId }: RoomSummary): boolean {
  const { snapshot, accessError } = connection.store.getState()
  if (snapshot?.room.id !== id || accessError) return false
  return snapshot.members.some(member => member.userId === hostId && isActiveMember(member))
}

async function pairDisplay(
  connection: RoomConnection,
  room: RoomSummary,
  pairCode: string
): Promise<void> {
  if (!isHostInRoom(connection, room)) {
    const joinResult = await connection.joinRoom({ code: room.code })
    if (!joinResult.ok) throw new RefusalError(joinResult.error)
  }
  const result = await connection.sendRequest('tv:pair', { roomId: room.id, pairCode })
  if (!result.ok) throw new RefusalError(result.error)
}

export function usePairTv(options: PairTvOptions): PairTv {
  const { roomId, linkPairCode } = options
  const { connection, platform } = useClient()
  const translate = useTranslate()
  const publicUrl = usePublicConfig()?.publicUrl ?? platform.serverUrl
  const returnPath = linkPairCode ? `/pair/${linkPairCode}` : '/pair'
  const { rooms, refusal } = useHostedRooms({
    roomId,
    onSignIn: () => options.onSignIn(returnPath),
    onCreateRoom: () => options.onCreateRoom(returnPath)
  })
  const lookup = useDisplayLookup(options.onJoinRoom)
  const { display, lookUpText } = lookup
  const [chosenRoomId, setChosenRoomId] = useState(roomId)
  const [checkedLinkCode, setCheckedLinkCode] = useState<string>()
  const room = rooms.find(({ id }) => id === chosenRoomId) ?? rooms[0]
  const hasRoom = room !== undefined

  useEffect(() => {
    if (!linkPairCode || !hasRoom) return
    void lookUpText(linkPairCode, 'typed').then(() => setCheckedLinkCode(linkPairCode))
  }, [linkPairCode, hasRoom, lookUpText])

  const pairTask = useAsyncTask(async (targetRoom: RoomSummary, pairCode: string) => {
    try {
      await pairDisplay(connection, targetRoom, pairCode)
    } catch (error) {
      if (hasErrorCode(error, 'pairCodeExpired', 'pairCodeNotFound'))
        return lookup.clearDisplay(error)
      throw error
    }
    platform.announceMessage(translate('room.tv.states.connected'))
    options.onPaired(targetRoom.id)
  })

  function getConfirmation(): PairConfirmation | null {
    if (!display || !room) return null
    const roomChoices = rooms.map(({ id, name, code }) => ({
      id,
      label: `${name} · ${code}`,
      isSelected: id === room.id,
      onSelect: () => setChosenRoomId(id)
    }))
    return {
      question: translate('room.pair.question', { displayName: display.name, roomName: room.name }),
      pairCodeLabel: formatPairCode(display.pairCode),
      roomChoices: rooms.length > 1 ? roomChoices : [],
      isConnecting: pairTask.isPending,
      connectTv: () => void pairTask.runTask(room, display.pairCode),
      cancelPairing: () => {
        pairTask.clearError()
        lookup.clearDisplay()
      }
    }
  }

  function getStep(): PairTv['step'] {
    if (refusal) return 'refused'
    if (!room || (linkPairCode && linkPairCode !== checkedLinkCode)) return 'loading'
    return display ? 'confirm' : 'input'
  }

  const step = getStep()
  const pairNotice = pairTask.errorMessage ? { message: pairTask.errorMessage, actions: [] } : null
  const address = `${publicUrl.replace(/^https:\/\//, '')}/tv`
  return {
    step,
    instructions: translate('room.pair.instructions', { address }),
    code: lookup.code,
    notice: refusal ?? pairNotice ?? lookup.notice,
    isLookingUp: lookup.isPending,
    submitCode: () => void lookUpText(lookup.code.value, 'typed'),
    handleScannedText: useScanFilter(
      text => void lookUpText(text, 'scanned'),
      step === 'input' && !lookup.isPending
    ),
    confirmation: getConfirmation()
  }
}
