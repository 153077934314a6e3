export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger'

export function getToneColor(tone: Tone): string {
  return tone === 'neutral' ? 'var(--color-text-secondary)' : `var(--color-${tone})`
}
