import { useState } from 'react'
import { confirmDestructiveAction } from '../confirm-action'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useTranslate } from '../i18n/useTranslate'
import { useMembers, type MemberRow, type Members } from '../members/useMembers'
import { sendCommand } from '../room/send-command'
import { usePermission, useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import {
  createQueueRuleControls,
  createToggle,
  type QueueRuleControls,
  type QueueRules,
  type Toggle
} from './setting-controls'
import { usePasswordSetting, type PasswordSetting } from './usePasswordSetting'

type SettingChanges = Partial<QueueRules & { locked: boolean; scoringOn: boolean }>

export interface HostSettings extends QueueRuleControls, PasswordSetting {
  lockToggle: Toggle
  /** Leads a free host to Upgrade. */
  scoringToggle: Toggle
  /** Whether to show the Premium badge beside `scoringToggle`. */
  needsPremiumForScoring: boolean
  moderatorRows: MemberRow[]
  runMemberAction: Members['runMemberAction']
  isDisabled: boolean
  /** Asks for confirmation. `useRoomScreen` then reports the status `ended`. */
  endNight: () => void
}

/** Every change applies at once. Returns null until the room has loaded, and for a non-host. */
export function useHostSettings({ onUpgrade }: { onUpgrade: () => void }): HostSettings | null {
  const client = useClient()
  const translate = useTranslate()
  const canConfigure = usePermission('configureRoom')
  const room = useSnapshot(snapshot => snapshot.room)
  const { rows, runMemberAction, isDisabled } = useMembers()
  const passwordSetting = usePasswordSetting()
  // Shown until their acknowledgements, so that a switch does not move back in the meantime.
  const [pendingChanges, setPendingChanges] = useState<SettingChanges[]>([])

  const endTask = useAsyncTask(async () => {
    const isConfirmed = await confirmDestructiveAction(client, {
      title: translate('room.settings.endTitle'),
      message: translate('room.settings.endMessage'),
      confirmLabel: translate('room.settings.endNight')
    })
    if (isConfirmed) await sendCommand(client, 'room:end', {})
  })

  async function changeSettings(changes: SettingChanges): Promise<void> {
    setPendingChanges(allChanges => [...allChanges, changes])
    await sendCommand(client, 'room:configure', changes)
    setPendingChanges(allChanges => allChanges.filter(candidate => candidate !== changes))
  }

  if (!room || !canConfigure) return null
  const settings = pendingChanges.reduce<typeof room>(
    (merged, changes) => ({ ...merged, ...changes }),
    room
  )
  const needsPremiumForScoring = room.maxMembers !== null
  return {
    ...createQueueRuleControls(translate, settings, changeSettings),
    ...passwordSetting,
    lockToggle: createToggle(translate, 'locked', settings.locked, locked =>
      changeSettings({ locked })
    ),
    scoringToggle: createToggle(translate, 'scoringOn', settings.scoringOn, scoringOn =>
      scoringOn && needsPremiumForScoring ? onUpgrade() : changeSettings({ scoringOn })
    ),
    needsPremiumForScoring,
    moderatorRows: rows.filter(row => row.role === 'moderator'),
    runMemberAction,
    isDisabled,
    endNight: () => void endTask.runTask()
  }
}
