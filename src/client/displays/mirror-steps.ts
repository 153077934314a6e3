import type { TFunction } from 'i18next'

const STEP_KEYS = ['first', 'second', 'third'] as const

export function listMirrorSteps(
  translate: TFunction,
  platform: 'ios' | 'android' | 'web'
): string[] {
  return STEP_KEYS.map(key => translate(`screens.mirror.steps.${platform}.${key}`))
}
