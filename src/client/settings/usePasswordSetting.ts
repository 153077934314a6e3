import { useState } from 'react'
import { roomPasswordSchema } from '../../shared/protocol/fields'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useTextField, type TextField } from '../forms/useTextField'
import { useTranslate } from '../i18n/useTranslate'
import { sendCommand } from '../room/send-command'
import { useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import { createToggle, type Toggle } from './setting-controls'

export interface PasswordSetting {
  passwordToggle: Toggle
  /** Sets or replaces the password; null while `passwordToggle` is off. */
  password: TextField | null
  /** Says whether a password is in effect yet. */
  passwordHint: string
  isSavingPassword: boolean
  savePassword: () => void
}

export function usePasswordSetting(): PasswordSetting {
  const client = useClient()
  const translate = useTranslate()
  const hasPassword = useSnapshot(({ room }) => room.hasPassword) ?? false
  const passwordInput = useTextField(translate('room.settings.passwordLabel'))
  const [isEditing, setIsEditing] = useState(false)

  const saveTask = useAsyncTask(async () => {
    const password = passwordInput.validateValue(roomPasswordSchema)
    if (password === null || !(await sendCommand(client, 'room:configure', { password }))) return
    passwordInput.field.setValue('')
    client.platform.showToast(translate('room.settings.passwordSaved'), 'success')
  })

  function togglePassword(isOn: boolean): void {
    setIsEditing(isOn)
    if (!isOn && hasPassword) void sendCommand(client, 'room:configure', { password: null })
  }

  const isToggleOn = hasPassword || isEditing
  return {
    passwordToggle: createToggle(translate, 'password', isToggleOn, togglePassword),
    password: isToggleOn ? passwordInput.field : null,
    passwordHint: translate(
      hasPassword ? 'room.settings.passwordSetHint' : 'room.settings.passwordUnsetHint'
    ),
    isSavingPassword: saveTask.isPending,
    savePassword: () => void saveTask.runTask()
  }
}
