import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useCloseRoute } from '../../navigation/useCloseRoute'
import { IconButton } from '../../ui/IconButton'
import {
  ListMusicIcon,
  MaximizeIcon,
  ScreenShareIcon,
  SearchIcon,
  XIcon,
  type LucideIcon
} from '../../ui/icons'
import { commonStyles, radii, spacing } from '../../ui/theme'
import type { ControlPanelState, PanelTab } from './useControlPanel'

const TAB_ICONS: Record<PanelTab, LucideIcon> = {
  playback: ListMusicIcon,
  search: SearchIcon,
  mirror: ScreenShareIcon
}

interface PanelToolbarProps {
  panel: ControlPanelState
  isMirrored: boolean
}

export function PanelToolbar({ panel, isMirrored }: PanelToolbarProps): ReactElement {
  const translate = useTranslate()
  const closeRoute = useCloseRoute()
  const tabs: PanelTab[] = isMirrored ? ['playback', 'search', 'mirror'] : ['playback', 'search']
  return (
    <View style={styles.toolbar}>
      <View role="tablist" style={[commonStyles.card, styles.tabs]}>
        {tabs.map(tab => (
          <IconButton
            key={tab}
            role="tab"
            aria-selected={tab === panel.content}
            icon={TAB_ICONS[tab]}
            variant={tab === panel.content ? 'tinted' : 'plain'}
            label={translate(`screens.device.tabs.${tab}`)}
            onPress={() => panel.selectTab(tab)}
          />
        ))}
      </View>
      <IconButton
        icon={MaximizeIcon}
        variant="filled"
        label={translate('screens.device.hideControls')}
        onPress={panel.closePanel}
      />
      <IconButton
        icon={XIcon}
        variant="filled"
        label={translate('screens.device.close')}
        onPress={closeRoute}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm
  },
  tabs: { flexDirection: 'row', gap: spacing.xs, marginEnd: 'auto', borderRadius: radii.capsule }
})
