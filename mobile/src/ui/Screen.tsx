import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Backdrop } from './Backdrop'
import { NextSingerBanner } from './NextSingerBanner'
import { commonStyles, spacing } from './theme'

interface ScreenProps {
  header?: ReactNode
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode
  /** Pass false when `children` hold their own virtualized list. */
  isScrollable?: boolean
  /** Pass false when `children` show "You're next" themselves. */
  hasNextSingerBanner?: boolean
  children: ReactNode
}

/** The backdrop, safe area and keyboard avoidance of a full-screen route. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasNextSingerBanner = true,
  children
}: ScreenProps): ReactElement {
  return (
    <View style={commonStyles.fill}>
      <Backdrop />
      <SafeAreaView style={commonStyles.fill}>
        {header}
        {/* Android does not resize an edge-to-edge window, so both platforms need the padding. */}
        <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[commonStyles.column, styles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={[commonStyles.column, styles.footer]}>{footer}</View>}
        </KeyboardAvoidingView>
        {hasNextSingerBanner && <NextSingerBanner />}
      </SafeAreaView>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md }
})
