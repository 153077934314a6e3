import type { ReactElement } from 'react'
import { useSessionState } from '../useStage'

/** The web client's `path`, as a person types it. */
export function Address({ path }: { path: string }): ReactElement {
  const { publicUrl } = useSessionState()
  return <>{publicUrl.replace(/^https?:\/\//, '') + path}</>
}
