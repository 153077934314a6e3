import type { ReactNode } from 'react'

/** A column of fields. The shared schemas validate them, so the browser's validation is off. */
export function Form({
  onSubmit,
  children
}: {
  onSubmit: () => void
  children: ReactNode
}): ReactNode {
  return (
    <form
      className="stack"
      noValidate
      onSubmit={event => {
        event.preventDefault()
        onSubmit()
      }}
    >
      {children}
    </form>
  )
}
