import { StackActions, useNavigation, useRoute } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import type { RootNavigation } from './routes'

/** Returns a function that removes the calling route, whereas `goBack` removes the topmost one. */
export function useCloseRoute(): () => void {
  const navigation = useNavigation<RootNavigation>()
  const { key } = useRoute()
  return useCallback(() => {
    const state = navigation.getState()
    if (!state.routes.some(route => route.key === key)) return
    navigation.dispatch({ ...StackActions.pop(), source: key, target: state.key })
  }, [navigation, key])
}

/** Removes the calling route once `shouldClose` is true, such as when its subject is gone. */
export function useAutoClose(shouldClose: boolean): void {
  const closeRoute = useCloseRoute()
  useEffect(() => {
    if (shouldClose) closeRoute()
  }, [shouldClose, closeRoute])
}
