import { useEffect, useState } from 'react'
import { ROOM_CODE_LENGTH } from '../../shared/limits'
import { accountRoutes } from '../../shared/protocol/accounts'
import { RefusalError } from '../../shared/protocol/errors'
import { displayNameSchema } from '../../shared/protocol/fields'
import type { Notice } from '../action'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useTextField, type TextField } from '../forms/useTextField'
import { useScanFilter } from '../hooks/useScanFilter'
import { useStableCallback } from '../hooks/useStableCallback'
import { useTranslate } from '../i18n/useTranslate'
import type { SessionManager } from '../session/session-manager'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import { parseScannedText, parseTypedCode } from './parse-code'

interface JoinOptions {
  /** The code of an opened invite link. A user with a session joins at once. */
  linkCode?: string
  onJoined: (roomId: string) => void
  /** Opens Pair TV, after the user entered a TV's code and chose to connect it. */
  onPairTv: (pairCode: string) => void
  /** Called when the camera has read a room's QR code, so that the view can show the form. */
  onCodeScanned?: () => void
}

export interface JoinForm {
  /** Null while a link supplies the code; it appears when that room is not found. */
  code: TextField | null
  /** Null for a user who already has a name. */
  displayName: TextField | null
  /** Null until the room asks for a password. */
  password: TextField | null
  /** A refusal such as "Room locked", or a scan of the wrong QR code. */
  notice: Notice | null
  isJoining: boolean
  joinRoom: () => void
  /** Accepts the text of every camera frame. */
  handleScannedText: (text: string) => void
}

/** Creates a guest session, or renames the guest that a refused attempt created. */
async function saveGuestName(sessions: SessionManager, displayName: string): Promise<void> {
  const user = sessions.getSession()?.user
  if (!user) {
    await sessions.createSession(accountRoutes.createGuestSession, { displayName })
  } else if (user.displayName !== displayName) {
    const account = await sessions.sendRequest(accountRoutes.updateAccount, { displayName })
    await sessions.updateUser(account.user)
  }
}

export function useJoin({ linkCode, onJoined, onPairTv, onCodeScanned }: JoinOptions): JoinForm {
  const { sessions, connection } = useClient()
  const translate = useTranslate()
  const user = useUser()
  const codeInput = useTextField(translate('room.join.codeLabel'), linkCode)
  const nameInput = useTextField(translate('room.join.nameLabel'))
  const passwordInput = useTextField(translate('room.join.passwordLabel'))
  const [isCodeVisible, setIsCodeVisible] = useState(!linkCode)
  const [needsPassword, setNeedsPassword] = useState(false)
  const [codeNotice, setCodeNotice] = useState<Notice | null>(null)
  const [isNewGuest] = useState(!user)
  const needsName = !user || (isNewGuest && user.isAnonymous)

  function showPairCodeNotice(pairCode: string): void {
    const action = { label: translate('room.pair.title'), onSelect: () => onPairTv(pairCode) }
    setCodeNotice({ message: translate('room.join.pairCodeEntered'), actions: [action] })
  }

  function validateCode(text: string): string | null {
    const parsedCode = parseTypedCode(text)
    if (parsedCode?.kind === 'room') return parsedCode.code
    setIsCodeVisible(true)
    if (parsedCode) showPairCodeNotice(parsedCode.code)
    else codeInput.setError(translate('room.join.invalidCode', { length: ROOM_CODE_LENGTH }))
    return null
  }

  const joinTask = useAsyncTask(async (codeText: string) => {
    setCodeNotice(null)
    const code = validateCode(codeText)
    const displayName = needsName ? nameInput.validateValue(displayNameSchema) : undefined
    if (code === null || displayName === null) return
    if (!user) connection.openTransport()
    if (displayName) await saveGuestName(sessions, displayName)

    const password = passwordInput.field.value || undefined
    const result = await connection.joinRoom({ code, password })
    if (result.ok) return onJoined(result.data.room.id)
    if (result.error.code === 'roomNotFound') setIsCodeVisible(true)
    if (result.error.code !== 'wrongPassword') throw new RefusalError(result.error)
    if (needsPassword) passwordInput.setError(translate('errors.wrongPassword'))
    else setCodeNotice({ message: translate('room.join.passwordRequired'), actions: [] })
    setNeedsPassword(true)
  })

  const submitLinkCode = useStableCallback((code: string) => {
    codeInput.field.setValue(code)
    if (user || nameInput.field.value) void joinTask.runTask(code)
  })
  useEffect(() => {
    if (linkCode) submitLinkCode(linkCode)
  }, [linkCode, submitLinkCode])

  const handleScannedText = useScanFilter(text => {
    const parsedCode = parseScannedText(text)
    joinTask.clearError()
    if (!parsedCode)
      return setCodeNotice({ message: translate('room.join.unrelatedQr'), actions: [] })
    if (parsedCode.kind === 'pair') return showPairCodeNotice(parsedCode.code)
    setCodeNotice(null)
    submitLinkCode(parsedCode.code)
    onCodeScanned?.()
  }, !joinTask.isPending)

  return {
    code: isCodeVisible ? codeInput.field : null,
    displayName: needsName ? nameInput.field : null,
    password: needsPassword ? passwordInput.field : null,
    notice: joinTask.errorMessage ? { message: joinTask.errorMessage, actions: [] } : codeNotice,
    isJoining: joinTask.isPending,
    joinRoom: () => void joinTask.runTask(codeInput.field.value),
    handleScannedText
  }
}
