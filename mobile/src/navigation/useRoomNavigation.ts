import { StackActions, useNavigation } from '@react-navigation/native'

interface RoomNavigation {
  onUpgrade: () => void
  onOpenSearch: () => void
}

/** The navigation callbacks that the room hooks take. They work in the room and above it. */
export function useRoomNavigation(): RoomNavigation {
  const navigation = useNavigation()
  return {
    onUpgrade: () => navigation.navigate('Upgrade'),
    onOpenSearch: () =>
      navigation.dispatch(StackActions.popTo('Room', { screen: 'Search' }, { merge: true }))
  }
}
