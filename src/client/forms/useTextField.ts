import { useCallback, useState } from 'react'
import type * as z from 'zod/mini'
import { RefusalError } from '../../shared/protocol/errors'
import { validateInput } from '../../shared/protocol/validation'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'

/** What a view needs to render a text input. */
export interface TextField {
  label: string
  value: string
  error: string | null
  setValue: (value: string) => void
}

export interface TextFieldState {
  field: TextField
  setError: (error: string | null) => void
  /** Returns the normalized value, or shows the field's error and returns null. */
  validateValue: (schema: z.ZodMiniType<string>) => string | null
}

export function useTextField(label: string, initialValue = ''): TextFieldState {
  const translate = useTranslate()
  const [value, setStoredValue] = useState(initialValue)
  const [error, setError] = useState<string | null>(null)

  const setValue = useCallback((nextValue: string) => {
    setStoredValue(nextValue)
    setError(null)
  }, [])

  function validateValue(schema: z.ZodMiniType<string>): string | null {
    const result = validateInput(schema, value)
    setError(result.ok ? null : translateError(translate, new RefusalError(result.error)))
    return result.ok ? result.data : null
  }

  return { field: { label, value, error, setValue }, setError, validateValue }
}
