import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { CastButton as NativeCastButton } from 'react-native-google-cast'
import type { CastController } from '../../../src/client/cast/cast-controller'
import { canShowCastDialog } from '../../../src/client/cast/cast-sender'
import { useStore } from '../../../src/client/useStore'
import { colors, sizes } from '../ui/theme'
import { useCastController } from './CastProvider'

/** The Cast SDK's button, which labels itself. It is absent where the app cannot cast. */
export function CastButton(): ReactElement | null {
  const controller = useCastController()
  return controller && <ConfiguredCastButton controller={controller} />
}

function ConfiguredCastButton({ controller }: { controller: CastController }): ReactElement | null {
  const isAvailable = useStore(controller.store, state => canShowCastDialog(state.availability))
  return isAvailable ? (
    <NativeCastButton testID="cast-button" tintColor={colors.text} style={styles.button} />
  ) : null
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget }
})
