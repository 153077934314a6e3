import { createContext, useState, type ReactNode } from 'react'
import { joinClassNames } from './class-names'
import styles from './ScrollArea.module.css'

export const ScrollElementContext = createContext<HTMLElement | null>(null)

/** A scrolling column. Each `VirtualList` inside it renders the rows that this element shows. */
export function ScrollArea({
  className,
  children
}: {
  className?: string
  children: ReactNode
}): ReactNode {
  const [element, setElement] = useState<HTMLElement | null>(null)
  return (
    <div ref={setElement} className={joinClassNames(styles.area, className)}>
      <ScrollElementContext value={element}>{children}</ScrollElementContext>
    </div>
  )
}
