import type { TextField } from '../../../src/client/forms/useTextField'
import type { TextFieldProps } from './TextField'

/** Converts a hook's text field to the props of `TextField` or `CodeField`. */
export function bindField({ label, value, error, setValue }: TextField): TextFieldProps {
  return { label, value, error, onChangeText: setValue }
}
