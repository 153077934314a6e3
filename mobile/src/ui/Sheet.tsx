import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslate } from '../../../src/client/i18n/useTranslate'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './IconButton'
import { XIcon } from './icons'
import { Text } from './Text'
import { commonStyles, spacing } from './theme'

/** An iPad presents a form sheet as a dialog that is much shorter than the window. */
const MAX_SHEET_HEIGHT = 640

interface SheetProps {
  title: string
  /** Pass false when `children` hold their own virtualized list; the sheet then has its full height. */
  isScrollable?: boolean
  children: ReactNode
}

/** The content of a `formSheet` route, which takes its height from this view. */
export function Sheet({ title, isScrollable = true, children }: SheetProps): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const availableHeight = useWindowDimensions().height - insets.top - insets.bottom - spacing.gutter
  const maxHeight = Math.min(availableHeight, MAX_SHEET_HEIGHT)
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={navigation.goBack}
      style={[
        commonStyles.column,
        { maxHeight, paddingBottom: insets.bottom },
        !isScrollable && { height: maxHeight }
      ]}
    >
      <View style={[commonStyles.row, styles.header]}>
        <Text role="heading" variant="subtitle" numberOfLines={2} style={commonStyles.fill}>
          {title}
        </Text>
        <IconButton
          icon={XIcon}
          variant="filled"
          label={translate('common.close')}
          onPress={navigation.goBack}
        />
      </View>
      {isScrollable ? (
        <ScrollView
          nestedScrollEnabled
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.sm
  },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm }
})
