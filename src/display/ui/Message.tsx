import type { ReactElement, ReactNode } from 'react'

interface MessageProps {
  template: string
  values: Record<string, ReactNode>
}

/** Fills the `{{name}}` placeholders of `template`. A value's text direction never affects the rest. */
export function Message({ template, values }: MessageProps): ReactElement {
  const parts = template.split(/{{(\w+)}}/)
  return (
    <>
      {parts.map((part, index) => (index % 2 === 0 ? part : <bdi key={index}>{values[part]}</bdi>))}
    </>
  )
}
