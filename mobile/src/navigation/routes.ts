import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type RoomTabParamList = {
  Queue: undefined
  Search: undefined
  Members: undefined
}

export type RootStackParamList = {
  Home: undefined
}

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>
