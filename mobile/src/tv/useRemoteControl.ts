import { useEffect } from 'react'
import { BackHandler } from 'react-native'
import { subscribeToRemoteKeys } from '../native/remote-keys'
import type { StagePage } from '../screens/displays/useStagePage'

/** Forwards Back and the media keys, which Android delivers to the activity, to the Stage. */
export function useRemoteControl({ channel, hasFailed }: StagePage): void {
  useEffect(() => {
    if (hasFailed) return
    // Until the Stage has sent a message, Back keeps its default and returns to the launcher.
    let isStageListening = false
    const unsubscribeFromStage = channel.subscribe(message => {
      isStageListening = true
      if (message.type === 'exit') BackHandler.exitApp()
    })
    const unsubscribeFromKeys = subscribeToRemoteKeys(key =>
      channel.sendMessage({ type: 'remoteKey', key })
    )
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isStageListening) channel.sendMessage({ type: 'remoteKey', key: 'back' })
      return isStageListening
    })
    return () => {
      unsubscribeFromStage()
      unsubscribeFromKeys()
      backSubscription.remove()
    }
  }, [channel, hasFailed])
}
