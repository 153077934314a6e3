import type { ReactNode } from 'react'
import markUrl from '../../../assets/mark.svg?no-inline'

export function Mark({ size }: { size: number }): ReactNode {
  return <img src={markUrl} alt="" width={size} height={size} />
}
