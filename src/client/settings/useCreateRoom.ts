import { useState } from 'react'
import { roomNameSchema, roomPasswordSchema } from '../../shared/protocol/fields'
import { roomRoutes } from '../../shared/protocol/rooms'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useTextField, type TextField } from '../forms/useTextField'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import {
  createQueueRuleControls,
  createToggle,
  type QueueRuleControls,
  type QueueRules,
  type Toggle
} from './setting-controls'

const INITIAL_RULES: QueueRules = { requireApproval: false, perPersonLimit: null, rotation: false }

export interface CreateRoomForm extends QueueRuleControls {
  /** Only a signed-in user can host; the view leads others to sign-in. */
  needsSignIn: boolean
  name: TextField
  passwordToggle: Toggle
  /** Null while `passwordToggle` is off. */
  password: TextField | null
  error: string | null
  isCreating: boolean
  createRoom: () => void
}

export function useCreateRoom({
  onCreated
}: {
  onCreated: (roomId: string) => void
}): CreateRoomForm {
  const { sessions, queryClient } = useClient()
  const translate = useTranslate()
  const user = useUser()
  const nameInput = useTextField(translate('room.create.nameLabel'))
  const passwordInput = useTextField(translate('room.settings.passwordLabel'))
  const [rules, setRules] = useState(INITIAL_RULES)
  const [hasPassword, setHasPassword] = useState(false)

  const createTask = useAsyncTask(async () => {
    const name = nameInput.validateValue(roomNameSchema)
    const password = hasPassword ? passwordInput.validateValue(roomPasswordSchema) : undefined
    if (name === null || password === null) return
    const { room } = await sessions.sendRequest(roomRoutes.createRoom, { ...rules, name, password })
    void queryClient.invalidateQueries({ queryKey: [roomRoutes.listRooms.path] })
    onCreated(room.id)
  })

  return {
    ...createQueueRuleControls(translate, rules, changes =>
      setRules(latestRules => ({ ...latestRules, ...changes }))
    ),
    needsSignIn: !user || user.isAnonymous,
    name: nameInput.field,
    passwordToggle: createToggle(translate, 'password', hasPassword, setHasPassword),
    password: hasPassword ? passwordInput.field : null,
    error: createTask.errorMessage,
    isCreating: createTask.isPending,
    createRoom: () => void createTask.runTask()
  }
}
