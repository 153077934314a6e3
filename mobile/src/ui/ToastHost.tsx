import type { ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FullWindowOverlay } from 'react-native-screens'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { CircleAlertIcon, CircleCheckIcon, InfoIcon, type LucideIcon } from './icons'
import { Text } from './Text'
import { colors, commonStyles, sizes, spacing } from './theme'

function renderToast(Icon: LucideIcon, color: string, message?: string): ReactElement {
  return (
    <View style={[commonStyles.column, styles.margin]}>
      <View style={[commonStyles.row, styles.toast, { borderColor: color }]}>
        <Icon color={color} size={22} />
        <Text variant="smallLabel" numberOfLines={4} style={commonStyles.fill}>
          {message}
        </Text>
      </View>
    </View>
  )
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => renderToast(CircleCheckIcon, colors.success, text1),
  error: ({ text1 }) => renderToast(CircleAlertIcon, colors.danger, text1),
  info: ({ text1 }) => renderToast(InfoIcon, colors.accent, text1)
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  const toast = <Toast config={toastConfig} topOffset={insets.top + spacing.xs} />
  if (Platform.OS !== 'ios') return toast
  // iOS presents a sheet above the root view, where it would cover the toast.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  )
}

/** While mounted, it shows every toast inside its parent view instead of `ToastHost`. */
export function PanelToastHost(): ReactElement {
  return <Toast config={toastConfig} topOffset={spacing.sm} />
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: spacing.md },
  toast: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: sizes.header / 2,
    backgroundColor: colors.raised
  }
})
