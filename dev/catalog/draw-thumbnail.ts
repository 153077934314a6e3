import { createHash } from 'node:crypto'
import { PNG } from 'pngjs'

const WIDTH = 320
const HEIGHT = 180
const RIDGE_COUNT = 3
/** By default pngjs tries five filters on each row, which takes most of the time. */
const PNG_SUB_FILTER = 1

type Color = [red: number, green: number, blue: number]
type Palette = Record<'sky' | 'horizon' | 'sun' | 'ground', Color>

const PALETTES: [Palette, ...Palette[]] = [
  { sky: [74, 29, 92], horizon: [255, 128, 74], sun: [255, 226, 150], ground: [38, 14, 48] },
  { sky: [10, 52, 84], horizon: [56, 214, 184], sun: [232, 255, 240], ground: [6, 28, 46] },
  { sky: [26, 24, 88], horizon: [232, 96, 186], sun: [255, 214, 236], ground: [18, 12, 52] },
  { sky: [168, 52, 44], horizon: [255, 196, 82], sun: [255, 246, 214], ground: [62, 20, 22] },
  { sky: [40, 96, 190], horizon: [186, 226, 255], sun: [255, 250, 222], ground: [14, 48, 74] },
  { sky: [20, 72, 62], horizon: [214, 222, 110], sun: [255, 252, 214], ground: [10, 36, 30] },
  { sky: [14, 16, 44], horizon: [104, 122, 232], sun: [238, 240, 255], ground: [8, 8, 28] }
]

/** `opacity` is clamped, so a signed distance in pixels gives an antialiased edge. */
function blendColors(base: Color, overlay: Color, opacity: number): Color {
  if (opacity <= 0) return base
  if (opacity >= 1) return overlay
  return [
    base[0] + (overlay[0] - base[0]) * opacity,
    base[1] + (overlay[1] - base[1]) * opacity,
    base[2] + (overlay[2] - base[2]) * opacity
  ]
}

function computeRidges(
  seed: Buffer,
  palette: Palette,
  column: number
): { row: number; color: Color }[] {
  return Array.from({ length: RIDGE_COUNT }, (_value, index) => {
    const angle = column / (28 + seed.readUInt8(4 + index) / 6) + seed.readUInt8(8 + index)
    return {
      row: 108 + index * 24 + 11 * Math.sin(angle) + 4 * Math.sin(angle * 2.3),
      color: blendColors(palette.horizon, palette.ground, 0.5 + index / 4)
    }
  })
}

/** Draws a 16:9 landscape as a PNG. The same `videoId` always gives the same picture. */
export function drawThumbnail(videoId: string): Buffer {
  const seed = createHash('sha256').update(videoId).digest()
  const palette = PALETTES[seed.readUInt8(0) % PALETTES.length] ?? PALETTES[0]
  const sunColumn = 60 + seed.readUInt8(1) * 0.8
  const sunRow = 52 + seed.readUInt8(2) / 6
  const sunRadius = 20 + seed.readUInt8(3) / 10
  const image = new PNG({ width: WIDTH, height: HEIGHT })

  for (let column = 0; column < WIDTH; column++) {
    const ridges = computeRidges(seed, palette, column)
    for (let row = 0; row < HEIGHT; row++) {
      const sunDistance = Math.sqrt((column - sunColumn) ** 2 + (row - sunRow) ** 2)
      let color = blendColors(palette.sky, palette.horizon, row / 125)
      color = blendColors(color, palette.sun, 0.6 * Math.exp(-sunDistance / (1.4 * sunRadius)))
      color = blendColors(color, palette.sun, sunRadius - sunDistance)
      for (const ridge of ridges) color = blendColors(color, ridge.color, row - ridge.row)
      const offset = (row * WIDTH + column) * 4
      image.data[offset] = color[0]
      image.data[offset + 1] = color[1]
      image.data[offset + 2] = color[2]
      image.data[offset + 3] = 255
    }
  }
  return PNG.sync.write(image, { filterType: PNG_SUB_FILTER })
}
