import type { ReactNode } from 'react'
import type { SingleFieldForm } from '../../client/forms/useSingleFieldForm'
import { Button } from './Button'
import { Form } from './Form'
import { TextField } from './TextField'

export function NameForm({ form, hint }: { form: SingleFieldForm; hint?: string }): ReactNode {
  const { setValue, ...field } = form.field
  return (
    <Form onSubmit={form.submitForm}>
      <TextField
        {...field}
        hint={hint}
        autoFocus
        data-autofocus
        autoComplete="off"
        onChangeText={setValue}
      />
      <Button type="submit" variant="primary" isBusy={form.isSaving}>
        {form.submitLabel}
      </Button>
    </Form>
  )
}
