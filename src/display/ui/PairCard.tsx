import type { ReactElement } from 'react'
import { formatPairCode } from '../../shared/codes'
import { createPairUrl } from '../../shared/links'
import { useSessionState, useStage } from '../useStage'
import { QrCode } from './QrCode'

interface PairCardProps {
  pairCode: string
  size: 'medium' | 'large'
  title?: string
}

export function PairCard({ pairCode, size, title }: PairCardProps): ReactElement {
  const { pair } = useStage().messages
  const { publicUrl } = useSessionState()
  return (
    <div className={`card code-card is-${size}`}>
      {title && <p className="code-card-title">{title}</p>}
      <QrCode url={createPairUrl(publicUrl, pairCode)} label={pair.qrLabel} />
      <output className="code" aria-label={pair.codeLabel}>
        {formatPairCode(pairCode)}
      </output>
    </div>
  )
}
