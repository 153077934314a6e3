import type { ReactElement } from 'react'
import type { Notice } from '../../../src/client/action'
import { Banner } from './Banner'
import { Button } from './Button'
import { CircleAlertIcon } from './icons'

export function NoticeBanner({ notice }: { notice: Notice | null }): ReactElement | null {
  if (!notice) return null
  return (
    <Banner icon={CircleAlertIcon} isWarning message={notice.message}>
      {notice.actions.map(({ label, onSelect }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'tinted' : 'plain'}
          isCompact
          label={label}
          onPress={onSelect}
        />
      ))}
    </Banner>
  )
}
