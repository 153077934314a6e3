import type { ReactElement, ReactNode } from 'react'

interface DotRingProps {
  /** One colour per dot, clockwise from the top. */
  dotColors: string[]
  size: 'small' | 'large'
  children: ReactNode
}

/** A ring of dots, as in the mark, around `children`. */
export function DotRing({ dotColors, size, children }: DotRingProps): ReactElement {
  const dotRadius = size === 'small' ? 6 : 2.6
  return (
    <div className={`dot-ring is-${size}`}>
      <svg className="dot-ring-dots" viewBox="0 0 100 100" aria-hidden>
        {dotColors.map((color, index) => (
          <circle
            key={index}
            cx={50}
            cy={dotRadius}
            r={dotRadius}
            fill={color}
            transform={`rotate(${(360 * index) / dotColors.length} 50 50)`}
          />
        ))}
      </svg>
      {children}
    </div>
  )
}
