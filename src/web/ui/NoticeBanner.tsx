import { TriangleAlert } from 'lucide-react'
import type { ReactNode } from 'react'
import type { Notice } from '../../client/action'
import { Banner } from './Banner'
import { Button } from './Button'

export function NoticeBanner({ notice }: { notice: Notice | null }): ReactNode {
  if (!notice) return null
  return (
    <Banner tone="warning" icon={TriangleAlert} message={notice.message}>
      {notice.actions.map(({ label, onSelect }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'tinted' : 'text'}
          isCompact
          onClick={() => onSelect()}
        >
          {label}
        </Button>
      ))}
    </Banner>
  )
}
