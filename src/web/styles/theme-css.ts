import { kebabCase, mapValues } from 'es-toolkit'
import {
  colors,
  fonts,
  fontSizes,
  radii,
  sizes,
  spacing,
  transitionDurationsMs
} from '../../shared/theme.ts'

function formatVariables(
  prefix: string,
  tokens: Record<string, string | number>,
  unit = ''
): string[] {
  return Object.entries(tokens).map(
    ([name, value]) => `--${prefix}-${kebabCase(name)}:${value}${unit}`
  )
}

/** The design tokens as CSS variables: `colors.textSecondary` becomes `--color-text-secondary`. */
export function generateThemeCss(): string {
  const declarations = [
    formatVariables('color', colors),
    formatVariables('space', spacing, 'px'),
    formatVariables('radius', radii, 'px'),
    formatVariables('size', sizes, 'px'),
    formatVariables('duration', transitionDurationsMs, 'ms'),
    formatVariables(
      'text',
      mapValues(fontSizes, size => size / fontSizes.body),
      'rem'
    ),
    formatVariables(
      'font',
      mapValues(fonts, font => `'${font.family}'`)
    ),
    formatVariables(
      'weight',
      mapValues(fonts, font => font.weight)
    )
  ]
  return `:root{${declarations.flat().join(';')}}`
}
