import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { DisplayRow } from '../../../../src/client/displays/display-rows'
import type { Screens } from '../../../../src/client/displays/useScreens'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { DisplayKind } from '../../../../src/shared/protocol/displays'
import { Badge } from '../../ui/Badge'
import { Button } from '../../ui/Button'
import {
  CastIcon,
  MonitorIcon,
  TabletSmartphoneIcon,
  TvIcon,
  Volume2Icon,
  type LucideIcon
} from '../../ui/icons'
import { IconTile } from '../../ui/IconTile'
import { Text } from '../../ui/Text'
import { colors, commonStyles, spacing } from '../../ui/theme'

const KIND_ICONS: Record<DisplayKind, LucideIcon> = {
  browser: MonitorIcon,
  'android-tv': TvIcon,
  cast: CastIcon,
  'in-app': TabletSmartphoneIcon
}

export function DisplayItem({ row, screens }: { row: DisplayRow; screens: Screens }): ReactElement {
  const translate = useTranslate()
  const buttonProps = {
    isCompact: true,
    accessibilityHint: row.name,
    disabled: !screens.isOnline,
    style: styles.button
  }
  return (
    <View role="listitem" style={styles.item}>
      <View accessible style={styles.summary}>
        <IconTile icon={KIND_ICONS[row.kind]} />
        <View style={styles.text}>
          <Text variant="label">{row.name}</Text>
          <View style={[commonStyles.row, styles.details]}>
            <Badge
              label={row.stateLabel}
              color={row.stateTone === 'neutral' ? undefined : colors[row.stateTone]}
            />
            {!!row.kindLabel && <Text variant="caption">{row.kindLabel}</Text>}
          </View>
        </View>
      </View>
      {screens.canManage && (
        <View style={[commonStyles.row, styles.buttons]}>
          {row.canBecomePrimary && (
            <Button
              variant="tinted"
              icon={Volume2Icon}
              label={translate('screens.setPrimary')}
              onPress={() => screens.setPrimaryDisplay(row)}
              {...buttonProps}
            />
          )}
          <Button
            variant="secondary"
            label={translate('screens.disconnect.label')}
            onPress={() => screens.disconnectDisplay(row)}
            {...buttonProps}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md
  },
  summary: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md
  },
  text: { flexShrink: 1, gap: spacing.xs },
  details: { flexWrap: 'wrap', rowGap: spacing.xs },
  buttons: { maxWidth: '100%', flexWrap: 'wrap' },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md }
})
