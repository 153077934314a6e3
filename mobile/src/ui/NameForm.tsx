import type { ReactElement } from 'react'
import type { SingleFieldForm } from '../../../src/client/forms/useSingleFieldForm'
import { bindField } from './bind-field'
import { Button } from './Button'
import { TextField } from './TextField'

export function NameForm({ form, hint }: { form: SingleFieldForm; hint?: string }): ReactElement {
  return (
    <>
      <TextField
        {...bindField(form.field)}
        hint={hint}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={form.submitForm}
      />
      <Button label={form.submitLabel} isLoading={form.isSaving} onPress={form.submitForm} />
    </>
  )
}
