import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { PlaylistDetail } from '../../../../src/client/playlists/usePlaylistDetail'
import { useSongLimitNotice } from '../../../../src/client/playlists/useSongLimitNotice'
import { EmptyState } from '../../ui/EmptyState'
import { MusicIcon } from '../../ui/icons'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { RefreshErrorBanner } from '../../ui/RefreshErrorBanner'
import { RowGroup } from '../../ui/RowGroup'
import { SectionTitle } from '../../ui/SectionTitle'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/theme'
import { ToggleRow } from '../settings/ToggleRow'
import { FollowButton } from './FollowButton'

/** Everything above the songs of a playlist. */
export function PlaylistSummary({ detail }: { detail: PlaylistDetail }): ReactElement | null {
  const translate = useTranslate()
  const navigation = useNavigation()
  const { summary, publicToggle } = detail
  const songLimitNotice = useSongLimitNotice(summary, () => navigation.navigate('Upgrade'))
  if (!summary) return null
  return (
    <View style={styles.container}>
      <RefreshErrorBanner state={detail} />
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {summary.name}
        </Text>
        <Text variant="small">{summary.detail}</Text>
      </View>
      {publicToggle ? (
        <RowGroup>
          <ToggleRow toggle={publicToggle} />
        </RowGroup>
      ) : (
        <FollowButton row={summary} />
      )}
      <NoticeBanner notice={songLimitNotice} />
      {summary.songCount > 0 ? (
        <SectionTitle>{translate('room.search.attribution')}</SectionTitle>
      ) : (
        <EmptyState icon={MusicIcon} message={detail.emptyMessage} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  heading: { paddingHorizontal: spacing.xs }
})
