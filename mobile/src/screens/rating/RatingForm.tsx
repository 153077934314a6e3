import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useRating } from '../../../../src/client/rating/useRating'
import { StarIcon } from '../../ui/icons'
import { ProgressBar } from '../../ui/ProgressBar'
import { Text } from '../../ui/Text'
import { colors, commonStyles, sizes, spacing } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'
import { useAnnouncement } from '../../ui/useAnnouncement'
import { useLayout } from '../../ui/useLayout'

/** Renders nothing outside the rating window. */
export function RatingForm({ prompt }: { prompt?: string }): ReactElement | null {
  const { isShort } = useLayout()
  const rating = useRating(prompt)
  useAnnouncement(rating && `${rating.heading}. ${rating.hint}`)
  if (!rating) return null
  return (
    <View style={styles.form}>
      <View>
        <Text
          role="heading"
          variant={isShort ? 'subtitle' : 'title'}
          color={rating.singerColor}
          isCentered
        >
          {rating.heading}
        </Text>
        <Text variant="small" numberOfLines={2} isCentered>
          {rating.songTitle}
        </Text>
      </View>
      <View role="radiogroup" style={styles.stars}>
        {rating.starButtons.map(({ stars, label, isFilled, isSelected, isDisabled, onSelect }) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onSelect}
            style={styles.star}
          >
            <StarIcon
              color={isFilled ? colors.accent : colors.textSecondary}
              fill={isFilled ? colors.accent : 'none'}
              size={42}
              strokeWidth={1.5}
            />
          </Touchable>
        ))}
      </View>
      <Text variant="small" color={colors.text} isCentered>
        {rating.hint}
      </Text>
      <View style={commonStyles.row}>
        <ProgressBar label={rating.countdownLabel} fraction={rating.remainingFraction} />
        <Text aria-hidden variant="time">
          {rating.countdownLabel}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: {
    flex: 1,
    minWidth: sizes.touchTarget,
    maxWidth: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
