import { useRef, useState } from 'react'
import { useStableCallback } from '../hooks/useStableCallback'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'

export interface AsyncTask<Parameters extends unknown[]> {
  /** Does nothing while an earlier run is pending, so a double tap submits once. */
  runTask: (...parameters: Parameters) => Promise<void>
  isPending: boolean
  /** What the latest run threw; otherwise null. */
  error: unknown
  errorMessage: string | null
  clearError: () => void
}

export function useAsyncTask<Parameters extends unknown[]>(
  task: (...parameters: Parameters) => Promise<void>
): AsyncTask<Parameters> {
  const translate = useTranslate()
  const isPendingRef = useRef(false)
  const [isPending, setIsPending] = useState(false)
  const [error, setError] = useState<unknown>(null)

  const runTask = useStableCallback(async (...parameters: Parameters) => {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setIsPending(true)
    setError(null)
    await task(...parameters).catch(setError)
    isPendingRef.current = false
    setIsPending(false)
  })

  const errorMessage = error ? translateError(translate, error) : null
  return { runTask, isPending, error, errorMessage, clearError: () => setError(null) }
}
