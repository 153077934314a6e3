import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import type { Home } from '../../../../src/client/home/useHome'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { Badge } from '../../ui/Badge'
import { EmptyState } from '../../ui/EmptyState'
import { ErrorState } from '../../ui/ErrorState'
import { ClockIcon, MicVocalIcon, TrophyIcon } from '../../ui/icons'
import { IconTile } from '../../ui/IconTile'
import { ListRow } from '../../ui/ListRow'
import { LoadingState } from '../../ui/LoadingState'
import { RowGroup } from '../../ui/RowGroup'
import { SectionTitle } from '../../ui/SectionTitle'
import { colors } from '../../ui/theme'
import { useLayout } from '../../ui/useLayout'

export function RecentRooms({ home }: { home: Home }): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const { isNarrow } = useLayout()

  if (home.status === 'loading') return <LoadingState />
  if (home.error) return <ErrorState message={home.error} onRetry={home.retryLoad} />
  if (home.recentRooms.length === 0) {
    return <EmptyState icon={ClockIcon} message={translate('common.home.noRecentRooms')} />
  }
  return (
    <>
      <SectionTitle>{translate('common.home.recentRooms')}</SectionTitle>
      <RowGroup>
        {home.recentRooms.map(({ id, name, detail, isEnded, statusLabel }) => (
          <ListRow
            key={id}
            title={name}
            description={detail}
            leading={!isNarrow && <IconTile icon={isEnded ? TrophyIcon : MicVocalIcon} />}
            trailing={
              <Badge label={statusLabel} color={isEnded ? colors.textSecondary : colors.success} />
            }
            onPress={() => navigation.navigate(isEnded ? 'Recap' : 'Room', { roomId: id })}
          />
        ))}
      </RowGroup>
    </>
  )
}
