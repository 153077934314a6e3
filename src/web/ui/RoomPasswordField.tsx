import type { ReactNode } from 'react'
import type { TextField as Field } from '../../client/forms/useTextField'
import { bindField } from './bind-controls'
import { TextField } from './TextField'

interface RoomPasswordFieldProps {
  field: Field
  hint?: string
  autoFocus?: boolean
}

/** A plain text input: a party shares the password, and a browser must not save it as a login. */
export function RoomPasswordField({ field, ...props }: RoomPasswordFieldProps): ReactNode {
  return (
    <TextField
      {...bindField(field)}
      {...props}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect="off"
      spellCheck={false}
    />
  )
}
