import { MAX_DISPLAY_COUNT } from '../../shared/limits'
import { confirmDestructiveAction } from '../confirm-action'
import { useTranslate } from '../i18n/useTranslate'
import { sendCommand } from '../room/send-command'
import { useIsOnline, usePermission, useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import { createDisplayRows, type DisplayRow } from './display-rows'

export interface Screens {
  rows: DisplayRow[]
  /** One sentence above the list, or in its place. */
  summary: string
  /** Only the host adds, switches and disconnects displays. */
  canManage: boolean
  isOnline: boolean
  /** Why no display can be added now; otherwise null. */
  addRefusal: string | null
  setPrimaryDisplay: (row: DisplayRow) => void
  disconnectDisplay: (row: DisplayRow) => void
}

export function useScreens(): Screens {
  const client = useClient()
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const canManage = usePermission('manageDisplays')
  const snapshot = useSnapshot(snapshot => snapshot)
  const rows = snapshot ? createDisplayRows(translate, snapshot) : []

  async function setPrimaryDisplay({ id, name }: DisplayRow): Promise<void> {
    if (!(await sendCommand(client, 'tv:set-primary', { displayId: id }))) return
    client.platform.announceMessage(translate('screens.primaryChanged', { name }))
  }

  function describeDisconnection({ id }: DisplayRow): string {
    if (id !== snapshot?.room.tvDeviceId) return translate('screens.disconnect.secondaryMessage')
    const failoverRow = rows.find(row => row.canBecomePrimary)
    return failoverRow
      ? translate('screens.disconnect.failoverMessage', { name: failoverRow.name })
      : translate('screens.disconnect.lastMessage')
  }

  async function disconnectDisplay(row: DisplayRow): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(client, {
      title: translate('screens.disconnect.title', { name: row.name }),
      message: describeDisconnection(row),
      confirmLabel: translate('screens.disconnect.label')
    })
    if (isConfirmed) await sendCommand(client, 'tv:unpair', { displayId: row.id })
  }

  function getSummary(): string {
    if (rows.length > 0) return translate('screens.summary')
    return translate(canManage ? 'screens.empty' : 'room.tv.hints.notConnected')
  }

  function getAddRefusal(): string | null {
    if (!isOnline) return translate('common.reconnecting')
    return rows.length < MAX_DISPLAY_COUNT
      ? null
      : translate('screens.limitReached', { limit: MAX_DISPLAY_COUNT })
  }

  return {
    rows,
    summary: getSummary(),
    canManage,
    isOnline,
    addRefusal: getAddRefusal(),
    setPrimaryDisplay,
    disconnectDisplay
  }
}
