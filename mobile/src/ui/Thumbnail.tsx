import type { ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { MusicIcon } from './icons'
import { colors, spacing } from './theme'

interface ThumbnailProps {
  /** Empty for a video that no longer exists. */
  url: string
  width: number
}

/** A 16:9 image over an icon that shows until, or unless, the image loads. */
export function Thumbnail({ url, width }: ThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width }]}>
      <MusicIcon color={colors.textSecondary} size={18} />
      {url !== '' && <Image source={{ uri: url }} style={StyleSheet.absoluteFill} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.cardBorder
  }
})
