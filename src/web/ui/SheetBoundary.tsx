import { Suspense, type ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import { ErrorBoundary } from './ErrorBoundary'
import { Sheet } from './Sheet'
import { ErrorState } from './StateMessage'

interface SheetBoundaryProps {
  onClose: () => void
  /** A sheet from `loadLazily`. */
  children: ReactNode
}

/** Keeps the page usable while a sheet's code downloads, and when that download fails. */
export function SheetBoundary({ onClose, children }: SheetBoundaryProps): ReactNode {
  const translate = useTranslate()
  const errorSheet = (
    <Sheet title={translate('web.crash.title')} onClose={onClose}>
      <ErrorState message={translate('errors.offline')} onRetry={() => location.reload()} />
    </Sheet>
  )
  return (
    <ErrorBoundary fallback={errorSheet}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  )
}
