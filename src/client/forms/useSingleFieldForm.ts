import type * as z from 'zod/mini'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'
import { useAsyncTask } from './useAsyncTask'
import { useTextField, type TextField } from './useTextField'

interface SingleFieldFormOptions {
  label: string
  submitLabel: string
  initialValue?: string
  schema: z.ZodMiniType<string>
  /** Receives the normalized value. What it throws becomes the field's error. */
  saveValue: (value: string) => Promise<void>
}

export interface SingleFieldForm {
  field: TextField
  submitLabel: string
  isSaving: boolean
  submitForm: () => void
}

export function useSingleFieldForm(options: SingleFieldFormOptions): SingleFieldForm {
  const { label, submitLabel, initialValue, schema, saveValue } = options
  const translate = useTranslate()
  const { field, setError, validateValue } = useTextField(label, initialValue)

  const saveTask = useAsyncTask(async () => {
    const value = validateValue(schema)
    if (value === null) return
    await saveValue(value).catch(error => setError(translateError(translate, error)))
  })

  return {
    field,
    submitLabel,
    isSaving: saveTask.isPending,
    submitForm: () => void saveTask.runTask()
  }
}
