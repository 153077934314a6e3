import { useEffect, useRef, type ReactNode } from 'react'

const APP_NAME = 'Songround'

interface PageHeadingProps {
  title: string
  className?: string
}

/** A page's `<h1>` and document title. It takes the focus that a navigation leaves on the body. */
export function PageHeading({ title, className }: PageHeadingProps): ReactNode {
  const headingRef = useRef<HTMLHeadingElement>(null)

  useEffect(() => {
    document.title = `${title} · ${APP_NAME}`
  }, [title])

  useEffect(() => {
    if (document.activeElement === document.body) headingRef.current?.focus()
  }, [])

  return (
    <h1 ref={headingRef} tabIndex={-1} className={className}>
      <bdi>{title}</bdi>
    </h1>
  )
}
