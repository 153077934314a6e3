import { useNavigation, useNavigationState } from '@react-navigation/native'
import { useEffect } from 'react'
import { Keyboard } from 'react-native'
import { useRatingSheet } from '../../../../src/client/rating/useRatingSheet'

/** Opens the Rating sheet when a rating window starts, unless a route already shows the form. */
export function useRatingRoute(): void {
  const navigation = useNavigation()
  const { isOpen } = useRatingSheet()
  const isFormShown = useNavigationState(state =>
    state.routes.some(({ name }) => name === 'Rating' || name === 'InAppDisplay')
  )
  const shouldOpen = isOpen && !isFormShown

  useEffect(() => {
    if (!shouldOpen) return
    Keyboard.dismiss()
    navigation.navigate('Rating')
  }, [navigation, shouldOpen])
}
