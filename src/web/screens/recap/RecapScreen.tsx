import { Lock, Music, Star } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useRecap, type RecapSongRow } from '../../../client/recap/useRecap'
import { Badge } from '../../ui/Badge'
import { ButtonLink } from '../../ui/Button'
import { Hero } from '../../ui/Hero'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { Screen } from '../../ui/Screen'
import { Section } from '../../ui/Section'
import { SongRow } from '../../ui/SongRow'
import { EmptyState } from '../../ui/StateMessage'
import { getRowId, VirtualList } from '../../ui/VirtualList'
import { SignInPrompt } from '../account/SignInPrompt'
import { SaveRecapButton } from '../playlists/SaveRecapButton'
import { RecapStatistics } from './RecapStatistics'

function renderSong(row: RecapSongRow): ReactNode {
  const details = (
    <>
      <bdi>{row.singerName}</bdi>
      <span className="mono">{row.durationLabel}</span>
      {row.scoreLabel && (
        <Badge tone="accent" icon={Star}>
          {row.scoreLabel}
        </Badge>
      )}
    </>
  )
  return <SongRow title={row.title} thumbUrl={row.thumbUrl} details={details} />
}

function RecapContent({ roomId }: { roomId: string }): ReactNode {
  const translate = useTranslate()
  const recap = useRecap(roomId)
  const songsTitle = translate('room.recap.songs')
  const homeLink = (
    <ButtonLink variant="primary" href="/">
      {translate('common.goHome')}
    </ButtonLink>
  )
  if (!recap.hasSession) return <SignInPrompt message={translate('room.recap.signInPrompt')} />
  if (recap.deniedMessage) {
    return (
      <EmptyState icon={Lock} message={recap.deniedMessage}>
        {homeLink}
      </EmptyState>
    )
  }
  return (
    <LoadBoundary state={recap}>
      <Hero>
        <h2>{translate('room.recap.heading')}</h2>
        <p dir="auto">{recap.roomName}</p>
      </Hero>
      {recap.emptyMessage ? (
        <EmptyState icon={Music} message={recap.emptyMessage}>
          {homeLink}
        </EmptyState>
      ) : (
        <>
          <RecapStatistics statistics={recap.statistics} />
          <SaveRecapButton roomId={roomId} />
          <Section title={songsTitle}>
            <VirtualList
              label={songsTitle}
              items={recap.songRows}
              getKey={getRowId}
              renderItem={renderSong}
            />
          </Section>
        </>
      )}
    </LoadBoundary>
  )
}

export function RecapScreen({ roomId }: { roomId: string }): ReactNode {
  const translate = useTranslate()
  return (
    <Screen title={translate('room.recap.title')} backHref="/">
      <RecapContent roomId={roomId} />
    </Screen>
  )
}
