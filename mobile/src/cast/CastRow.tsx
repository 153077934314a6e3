import type { ReactElement } from 'react'
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native'
import type { Notice } from '../../../src/client/action'
import type { CastController } from '../../../src/client/cast/cast-controller'
import { useCast } from '../../../src/client/cast/useCast'
import { useTranslate } from '../../../src/client/i18n/useTranslate'
import { CastIcon } from '../ui/icons'
import { ListRow } from '../ui/ListRow'
import { NoticeBanner } from '../ui/NoticeBanner'
import { colors, sizes, spacing } from '../ui/theme'
import { CastButton } from './CastButton'

const ROW_ICON_SIZE = 22

interface CastRowProps {
  controller: CastController
  canAddDisplay: boolean
}

export function CastRow({ controller, canAddDisplay }: CastRowProps): ReactElement {
  const translate = useTranslate()
  const cast = useCast(controller)
  const { label, description } = cast
  if (!cast.canShowDialog)
    return <ListRow icon={CastIcon} title={label} description={description} />

  const permissionNotice: Notice = {
    message: translate('screens.cast.localNetworkHelp'),
    actions: [
      { label: translate('screens.cast.openSettings'), onSelect: () => void Linking.openSettings() }
    ]
  }
  const notice = cast.availability === 'noDevicesOrPermission' ? permissionNotice : cast.notice
  return (
    <View>
      <View>
        <ListRow
          leading={<View style={styles.iconSpacer} />}
          title={label}
          description={description}
          trailing={cast.isConnecting && <ActivityIndicator color={colors.accent} />}
          disabled={!canAddDisplay && !cast.hasSession}
          onPress={cast.showDialog}
        />
        {/* A sibling of the row, because a tap on a child would open the dialog twice. */}
        <View aria-hidden style={styles.button}>
          <CastButton />
        </View>
      </View>
      {notice && (
        <View style={styles.notice}>
          <NoticeBanner notice={notice} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  iconSpacer: { width: ROW_ICON_SIZE },
  button: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: spacing.lg + (ROW_ICON_SIZE - sizes.touchTarget) / 2,
    justifyContent: 'center',
    pointerEvents: 'box-none'
  },
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md }
})
