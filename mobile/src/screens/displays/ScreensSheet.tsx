import type { ReactElement } from 'react'
import { useScreens } from '../../../../src/client/displays/useScreens'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useSnapshot } from '../../../../src/client/room/useSnapshot'
import { Banner } from '../../ui/Banner'
import { InfoIcon } from '../../ui/icons'
import { RowGroup } from '../../ui/RowGroup'
import { Sheet } from '../../ui/Sheet'
import { Text } from '../../ui/Text'
import { AddScreenOptions } from './AddScreenOptions'
import { DisplayItem } from './DisplayItem'

export function ScreensSheet(): ReactElement {
  const translate = useTranslate()
  const roomId = useSnapshot(({ room }) => room.id)
  const screens = useScreens()
  const { rows, addRefusal } = screens
  return (
    <Sheet title={translate('screens.title')}>
      <Text variant="small">{screens.summary}</Text>
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(row => (
            <DisplayItem key={row.id} row={row} screens={screens} />
          ))}
        </RowGroup>
      )}
      {screens.canManage && !!addRefusal && <Banner icon={InfoIcon} message={addRefusal} />}
      {screens.canManage && !!roomId && (
        <AddScreenOptions roomId={roomId} canAddDisplay={!addRefusal} />
      )}
    </Sheet>
  )
}
