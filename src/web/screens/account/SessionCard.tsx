import { LogOut, Trash } from 'lucide-react'
import type { ReactNode } from 'react'
import { useLocation } from 'wouter'
import { useSessionActions } from '../../../client/account/useSessionActions'
import { ButtonRow, SettingsCard } from '../../ui/SettingsCard'

export function SessionCard(): ReactNode {
  const [, navigate] = useLocation()
  const { signOutButton, deleteButton } = useSessionActions({
    onSessionEnded: () => navigate('/', { replace: true })
  })
  return (
    <SettingsCard>
      {signOutButton && (
        <ButtonRow
          icon={LogOut}
          label={signOutButton.label}
          disabled={signOutButton.isDisabled}
          onClick={signOutButton.onSelect}
        />
      )}
      <ButtonRow
        icon={Trash}
        isDestructive
        label={deleteButton.label}
        disabled={deleteButton.isDisabled}
        onClick={deleteButton.onSelect}
      />
    </SettingsCard>
  )
}
