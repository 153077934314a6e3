import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslate } from '../../../src/client/i18n/useTranslate'
import { StyleSheet, View } from 'react-native'
import { IconButton } from './IconButton'
import { ChevronLeftIcon } from './icons'
import { Text } from './Text'
import { colors, commonStyles, MAX_BAR_FONT_SCALE, sizes, spacing } from './theme'

interface HeaderProps {
  title: string
  subtitle?: ReactNode
  /** Icon buttons at the trailing edge. */
  children?: ReactNode
}

/** The floating capsule at the top of a screen, with its Back button. */
export function Header({ title, subtitle, children }: HeaderProps): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  return (
    <View style={[commonStyles.card, styles.header]}>
      <IconButton
        icon={ChevronLeftIcon}
        label={translate('common.back')}
        onPress={navigation.goBack}
      />
      <View style={commonStyles.fill}>
        <Text
          role="heading"
          variant="subtitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    paddingStart: spacing.xs,
    paddingEnd: spacing.sm,
    borderRadius: sizes.header / 2,
    backgroundColor: colors.raised
  }
})
