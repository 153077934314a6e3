import { create } from 'qrcode'
import { memo, type ReactElement } from 'react'
import { colors } from '../../shared/theme'

const QUIET_ZONE_MODULES = 4

interface QrCodeProps {
  url: string
  label: string
}

export const QrCode = memo(function QrCode({ url, label }: QrCodeProps): ReactElement {
  const { modules } = create(url)
  const sideLength = modules.size + 2 * QUIET_ZONE_MODULES
  let path = ''
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (!modules.get(row, column)) continue
      path += `M${column + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h1v1h-1z`
    }
  }
  return (
    <svg
      className="qr-code"
      role="img"
      aria-label={label}
      viewBox={`0 0 ${sideLength} ${sideLength}`}
    >
      <path d={path} fill={colors.background} shapeRendering="crispEdges" />
    </svg>
  )
})
