import { create as createQrCode } from 'qrcode'
import { useMemo, type ReactNode } from 'react'

const QUIET_ZONE_MODULE_COUNT = 4

interface QrCodeProps {
  text: string
  label: string
  className?: string
}

function computeDrawing(text: string): { size: number; path: string } {
  const { modules } = createQrCode(text)
  const squares = Array.from(modules.data, (isDark, index) => {
    const column = (index % modules.size) + QUIET_ZONE_MODULE_COUNT
    const row = Math.floor(index / modules.size) + QUIET_ZONE_MODULE_COUNT
    return isDark ? `M${column} ${row}h1v1h-1z` : ''
  })
  return { size: modules.size + 2 * QUIET_ZONE_MODULE_COUNT, path: squares.join('') }
}

export function QrCode({ text, label, className }: QrCodeProps): ReactNode {
  const { size, path } = useMemo(() => computeDrawing(text), [text])
  return (
    <svg role="img" aria-label={label} className={className} viewBox={`0 0 ${size} ${size}`}>
      <rect width={size} height={size} rx={3} fill="var(--color-text)" />
      <path d={path} fill="var(--color-background)" shapeRendering="crispEdges" />
    </svg>
  )
}
