import {
  CommonActions,
  type NavigationAction,
  type NavigationState
} from '@react-navigation/native'
import type { RootStackParamList } from './routes'

type ActionCreator = (state: NavigationState) => NavigationAction

/** Leaves only Home under the room. A Room route of `roomId` keeps its state, such as its tab. */
export function createOpenRoomAction(
  roomId: string,
  sheetName?: keyof RootStackParamList
): ActionCreator {
  return state => {
    const roomRoute = state.routes.find(
      ({ name, params }) =>
        name === 'Room' && (params as RootStackParamList['Room']).roomId === roomId
    )
    const sheetRoutes = sheetName ? [{ name: sheetName }] : []
    return createResetAction(state, [
      roomRoute ?? { name: 'Room', params: { roomId } },
      ...sheetRoutes
    ])
  }
}

/** Leaves only Home under the recap. */
export function createOpenRecapAction(roomId: string): ActionCreator {
  return state => createResetAction(state, [{ name: 'Recap', params: { roomId } }])
}

function createResetAction(
  state: NavigationState,
  routesAboveHome: { name: string; params?: object }[]
): NavigationAction {
  const routes = [{ name: 'Home', key: state.routes[0]?.key }, ...routesAboveHome]
  return CommonActions.reset({ index: routes.length - 1, routes })
}
