import type { ReactElement } from 'react'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { colors, singerColors } from './theme'

const DOT_CENTERS = [
  [48, 8],
  [82.6, 28],
  [82.6, 68],
  [48, 88],
  [13.4, 68],
  [13.4, 28]
]

/** The drawing in assets/mark.svg. */
export function Mark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path
        d="M60.4 10A40 40 0 0 1 74.8 18.3M87.1 39.7A40 40 0 0 1 87.1 56.3M74.8 77.7A40 40 0 0 1 60.4 86M35.6 86A40 40 0 0 1 21.2 77.7M8.9 56.3A40 40 0 0 1 8.9 39.7M21.2 18.3A40 40 0 0 1 35.6 10"
        fill="none"
        stroke={colors.textSecondary}
        strokeOpacity={0.5}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {DOT_CENTERS.map(([centerX, centerY], index) => (
        <Circle key={index} cx={centerX} cy={centerY} r={7.5} fill={singerColors[index]} />
      ))}
      <G transform="rotate(30 48 48)">
        <Path
          d="M35.1 32.3a13 13 0 0 1 25.8 0zM35.1 34.7h25.8a13 13 0 0 1-5.2 9.3H40.3a13 13 0 0 1-5.2-9.3z"
          fill={colors.accent}
        />
        <Path d="M40.5 46.5h15l-3.3 26.3a4.23 4.23 0 0 1-8.4 0z" fill={colors.text} />
      </G>
    </Svg>
  )
}
