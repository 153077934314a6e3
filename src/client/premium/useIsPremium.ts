import { hasPremium } from '../../shared/protocol/accounts'
import { useUser } from '../session/useUser'

export function useIsPremium(): boolean {
  const user = useUser()
  return user !== null && hasPremium(user)
}
