import { Cast, Monitor, TabletSmartphone, Tv, Volume2, type LucideIcon } from 'lucide-react'
import { useId, type ReactNode } from 'react'
import type { DisplayRow } from '../../../client/displays/display-rows'
import type { Screens } from '../../../client/displays/useScreens'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { DisplayKind } from '../../../shared/protocol/displays'
import { Badge } from '../../ui/Badge'
import { Button } from '../../ui/Button'
import styles from './DisplayItem.module.css'

const KIND_ICONS: Record<DisplayKind, LucideIcon> = {
  browser: Monitor,
  'android-tv': Tv,
  cast: Cast,
  'in-app': TabletSmartphone
}

export function DisplayItem({ row, screens }: { row: DisplayRow; screens: Screens }): ReactNode {
  const translate = useTranslate()
  const nameId = useId()
  const Icon = KIND_ICONS[row.kind]
  const buttonProps = { isCompact: true, 'aria-describedby': nameId, disabled: !screens.isOnline }
  return (
    <li className={styles.item}>
      <div className={styles.summary}>
        <span className={styles.icon}>
          <Icon size={20} />
        </span>
        <div className={styles.text}>
          <strong id={nameId}>{row.name}</strong>
          <div className={styles.details}>
            <Badge tone={row.stateTone}>{row.stateLabel}</Badge>
            {row.kindLabel && <span className="secondary-text">{row.kindLabel}</span>}
          </div>
        </div>
      </div>
      {screens.canManage && (
        <div className={styles.buttons}>
          {row.canBecomePrimary && (
            <Button
              variant="tinted"
              icon={Volume2}
              onClick={() => screens.setPrimaryDisplay(row)}
              {...buttonProps}
            >
              {translate('screens.setPrimary')}
            </Button>
          )}
          <Button onClick={() => screens.disconnectDisplay(row)} {...buttonProps}>
            {translate('screens.disconnect.label')}
          </Button>
        </div>
      )}
    </li>
  )
}
