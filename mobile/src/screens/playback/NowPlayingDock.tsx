import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useNowPlaying } from '../../../../src/client/playback/useNowPlaying'
import { useRatingSheet } from '../../../../src/client/rating/useRatingSheet'
import { Button } from '../../ui/Button'
import { StarIcon } from '../../ui/icons'
import { Text } from '../../ui/Text'
import { colors, commonStyles, MAX_BAR_FONT_SCALE, radii, spacing } from '../../ui/theme'
import { useLayout } from '../../ui/useLayout'
import { NextSingerBanner } from '../../ui/NextSingerBanner'
import { PlaybackControls } from './PlaybackControls'
import { SongProgress } from './SongProgress'

/** Renders nothing while no song has its turn. */
export function NowPlayingDock(): ReactElement | null {
  const translate = useTranslate()
  const { isShort } = useLayout()
  const nowPlaying = useNowPlaying()
  const ratingSheet = useRatingSheet()
  const { song, phaseLabel, commandLabel } = nowPlaying
  if (!song) return null

  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }
  return (
    <View
      role="toolbar"
      aria-label={translate('room.playback.title')}
      style={[commonStyles.card, styles.dock]}
    >
      <NextSingerBanner />
      <View style={[styles.content, isShort && styles.shortContent]}>
        <View accessible>
          <View style={commonStyles.row}>
            <Text
              variant="captionLabel"
              color={song.singerColor}
              style={commonStyles.fill}
              {...lineProps}
            >
              {song.singerName}
            </Text>
            <Text variant="caption" style={styles.statusText} {...lineProps}>
              {commandLabel ?? phaseLabel}
            </Text>
          </View>
          <Text variant="smallLabel" {...lineProps}>
            {song.title}
          </Text>
        </View>
        <SongProgress />
        {ratingSheet.canReopen ? (
          <Button
            variant="tinted"
            isCompact
            icon={StarIcon}
            label={translate('room.rating.open')}
            onPress={ratingSheet.openSheet}
          />
        ) : (
          <PlaybackControls nowPlaying={nowPlaying} />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  dock: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.raised
  },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  shortContent: { paddingVertical: spacing.sm },
  statusText: { maxWidth: '65%' }
})
