import { Clock, MicVocal, Trophy } from 'lucide-react'
import type { ReactNode } from 'react'
import type { RecentRoomRow } from '../../../client/home/useHome'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { Badge } from '../../ui/Badge'
import { Section } from '../../ui/Section'
import { LinkRow, SettingsCard } from '../../ui/SettingsCard'
import { EmptyState } from '../../ui/StateMessage'

export function RecentRooms({ rows }: { rows: RecentRoomRow[] }): ReactNode {
  const translate = useTranslate()
  if (rows.length === 0) {
    return <EmptyState icon={Clock} message={translate('common.home.noRecentRooms')} />
  }
  return (
    <Section title={translate('common.home.recentRooms')}>
      <SettingsCard>
        {rows.map(({ id, name, detail, isEnded, statusLabel }) => (
          <LinkRow
            key={id}
            href={isEnded ? `/rooms/${id}/recap` : `/rooms/${id}`}
            icon={isEnded ? Trophy : MicVocal}
            label={name}
            description={detail}
            badge={<Badge tone={isEnded ? 'neutral' : 'success'}>{statusLabel}</Badge>}
          />
        ))}
      </SettingsCard>
    </Section>
  )
}
