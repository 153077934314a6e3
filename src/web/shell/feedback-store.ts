import type { Confirmation, ToastKind } from '../../client/platform'
import { Store } from '../../client/store'

const TOAST_DURATIONS_MS: Record<ToastKind, number> = { success: 3000, info: 5000, error: 6000 }
const MAX_ANNOUNCEMENT_COUNT = 3

interface FeedbackState {
  toast: { id: number; message: string; kind: ToastKind } | null
  confirmation: (Confirmation & { settle: (isConfirmed: boolean) => void }) | null
  announcements: { id: number; message: string }[]
}

export const feedbackStore = new Store<FeedbackState>({
  toast: null,
  confirmation: null,
  announcements: []
})

let nextId = 0
let toastTimer: number | undefined

function dismissToast(): void {
  feedbackStore.updateState({ toast: null })
}

/** Replaces the current toast. */
export function showToast(message: string, kind: ToastKind): void {
  window.clearTimeout(toastTimer)
  toastTimer = window.setTimeout(dismissToast, TOAST_DURATIONS_MS[kind])
  feedbackStore.updateState({ toast: { id: nextId++, message, kind } })
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  feedbackStore.getState().confirmation?.settle(false)
  return new Promise(resolve => {
    function settle(isConfirmed: boolean): void {
      feedbackStore.updateState({ confirmation: null })
      resolve(isConfirmed)
    }
    feedbackStore.updateState({ confirmation: { ...confirmation, settle } })
  })
}

export function announceMessage(message: string): void {
  const announcements = [...feedbackStore.getState().announcements, { id: nextId++, message }]
  feedbackStore.updateState({ announcements: announcements.slice(-MAX_ANNOUNCEMENT_COUNT) })
}
