import type { ReactElement } from 'react'
import { TextField, type TextFieldProps } from './TextField'

/** A room's password is told aloud, so it is neither masked nor offered to a password manager. */
export function RoomPasswordField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  )
}
