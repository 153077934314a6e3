import type { ReactNode } from 'react'
import type { SingleFieldForm } from '../../client/forms/useSingleFieldForm'
import { bindField } from './bind-controls'
import { Button } from './Button'
import { Form } from './Form'
import { TextField } from './TextField'

export function NameForm({ form, hint }: { form: SingleFieldForm; hint?: string }): ReactNode {
  return (
    <Form onSubmit={form.submitForm}>
      <TextField
        {...bindField(form.field)}
        hint={hint}
        autoFocus
        data-autofocus
        autoComplete="off"
      />
      <Button type="submit" variant="primary" isBusy={form.isSaving}>
        {form.submitLabel}
      </Button>
    </Form>
  )
}
