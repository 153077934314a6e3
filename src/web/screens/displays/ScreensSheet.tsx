import { Info, ScanLine } from 'lucide-react'
import type { ReactNode } from 'react'
import { useLocation } from 'wouter'
import { usePublicConfig } from '../../../client/api/usePublicConfig'
import { useScreens } from '../../../client/displays/useScreens'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useSnapshot } from '../../../client/room/useSnapshot'
import { Banner } from '../../ui/Banner'
import { Section } from '../../ui/Section'
import { ButtonRow, SettingsCard } from '../../ui/SettingsCard'
import { Sheet } from '../../ui/Sheet'
import { CastRow } from './CastRow'
import { DisplayItem } from './DisplayItem'
import { MirrorRow } from './MirrorRow'
import { StageWindowRow } from './StageWindowRow'

export function ScreensSheet({ onClose }: { onClose: () => void }): ReactNode {
  const translate = useTranslate()
  const [, navigate] = useLocation()
  const castAppId = usePublicConfig()?.castAppId
  const roomId = useSnapshot(({ room }) => room.id)
  const screens = useScreens()
  const { rows, addRefusal } = screens
  return (
    <Sheet title={translate('screens.title')} onClose={onClose}>
      <p className="secondary-text">{screens.summary}</p>
      {rows.length > 0 && (
        <ul className="card">
          {rows.map(row => (
            <DisplayItem key={row.id} row={row} screens={screens} />
          ))}
        </ul>
      )}
      {screens.canManage && roomId && (
        <Section title={translate('screens.add')}>
          {addRefusal && <Banner tone="warning" icon={Info} message={addRefusal} />}
          <SettingsCard>
            <ButtonRow
              icon={ScanLine}
              label={translate('screens.pair.label')}
              description={translate('screens.pair.description')}
              disabled={!!addRefusal}
              onClick={() => navigate(`/pair?roomId=${roomId}`)}
            />
            {castAppId && <CastRow castAppId={castAppId} canAddDisplay={!addRefusal} />}
            <StageWindowRow roomId={roomId} canAddDisplay={!addRefusal} />
            <MirrorRow />
          </SettingsCard>
        </Section>
      )}
    </Sheet>
  )
}
