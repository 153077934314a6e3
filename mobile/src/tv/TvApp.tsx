import type { ReactElement } from 'react'
import { useIsForeground } from '../platform/useIsForeground'
import { TvStage } from './TvStage'

/** The whole app on Android TV. The Stage closes in the background, where a WebView would keep playing. */
export function TvApp(): ReactElement | null {
  return useIsForeground() ? <TvStage /> : null
}
