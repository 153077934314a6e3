import { Suspense, type ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import { ErrorBoundary } from './ErrorBoundary'
import { ReloadPrompt } from './ReloadPrompt'
import { Sheet } from './Sheet'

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
      <ReloadPrompt />
    </Sheet>
  )
  return (
    <ErrorBoundary fallback={errorSheet}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  )
}
