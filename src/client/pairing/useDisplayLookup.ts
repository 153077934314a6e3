import { useState } from 'react'
import { formatPairCode } from '../../shared/codes'
import { PAIR_CODE_LENGTH } from '../../shared/limits'
import { displayRoutes } from '../../shared/protocol/displays'
import { hasErrorCode } from '../../shared/protocol/errors'
import type { Notice } from '../action'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useTextField, type TextField } from '../forms/useTextField'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'
import { parseScannedText, parseTypedCode } from '../join/parse-code'
import { useClient } from '../useClient'

interface FoundDisplay {
  pairCode: string
  name: string
}

interface DisplayLookup {
  code: TextField
  display: FoundDisplay | null
  notice: Notice | null
  isPending: boolean
  /** Keeps its identity. */
  lookUpText: (text: string, source: 'typed' | 'scanned') => Promise<void>
  /** Returns to code entry, explaining `error` if there is one. */
  clearDisplay: (error?: unknown) => void
}

/** Finds the display that shows a pair code. A lookup neither pairs nor consumes the code. */
export function useDisplayLookup(onJoinRoom: (roomCode: string) => void): DisplayLookup {
  const { sessions } = useClient()
  const translate = useTranslate()
  const codeInput = useTextField(translate('room.pair.codeLabel'))
  const [display, setDisplay] = useState<FoundDisplay | null>(null)
  const [notice, setNotice] = useState<Notice | null>(null)

  async function findDisplay(pairCode: string): Promise<void> {
    codeInput.field.setValue(formatPairCode(pairCode))
    try {
      const response = await sessions.sendRequest(displayRoutes.findDisplay, { pairCode })
      const { name, kind } = response.display
      setDisplay({ pairCode, name: name ?? translate(`room.tv.kinds.${kind}`) })
    } catch (error) {
      const retryAction = {
        label: translate('common.retry'),
        onSelect: () => void lookUpText(pairCode, 'typed')
      }
      const needsOtherCode = hasErrorCode(error, 'pairCodeNotFound', 'pairCodeExpired')
      setNotice({
        message: translateError(translate, error),
        actions: needsOtherCode ? [] : [retryAction]
      })
    }
  }

  const { runTask: lookUpText, isPending } = useAsyncTask(
    async (text: string, source: 'typed' | 'scanned') => {
      const parsedCode = source === 'typed' ? parseTypedCode(text) : parseScannedText(text)
      setDisplay(null)
      setNotice(null)
      if (parsedCode?.kind === 'pair') {
        await findDisplay(parsedCode.code)
      } else if (parsedCode) {
        const joinAction = {
          label: translate('room.pair.joinInstead'),
          onSelect: () => onJoinRoom(parsedCode.code)
        }
        const message = translate('room.pair.roomCodeEntered', { length: PAIR_CODE_LENGTH })
        setNotice({ message, actions: [joinAction] })
      } else if (source === 'scanned') {
        setNotice({ message: translate('room.pair.unrelatedQr'), actions: [] })
      } else {
        codeInput.setError(translate('room.pair.invalidCode', { length: PAIR_CODE_LENGTH }))
      }
    }
  )

  function clearDisplay(error?: unknown): void {
    setDisplay(null)
    setNotice(error ? { message: translateError(translate, error), actions: [] } : null)
    codeInput.field.setValue('')
  }

  return { code: codeInput.field, display, notice, isPending, lookUpText, clearDisplay }
}
