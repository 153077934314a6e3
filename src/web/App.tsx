import { Suspense, useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useLocation } from 'wouter'
import { Routes } from './Routes'
import { RatingSheet } from './screens/rating/RatingSheet'
import { ConfirmDialog } from './shell/ConfirmDialog'
import { CrashScreen } from './shell/CrashScreen'
import { Notifications } from './shell/Notifications'
import { ErrorBoundary } from './ui/ErrorBoundary'
import { Page } from './ui/Screen'
import { LoadingState } from './ui/StateMessage'

export function App(): ReactNode {
  const [path] = useLocation()
  const { language } = useTranslation().i18n

  useEffect(() => {
    document.documentElement.lang = language
  }, [language])

  const loadingPage = (
    <Page>
      <LoadingState />
    </Page>
  )
  return (
    <>
      <ErrorBoundary resetKey={path} fallback={<CrashScreen />}>
        <Suspense fallback={loadingPage}>
          <Routes />
        </Suspense>
        <RatingSheet />
      </ErrorBoundary>
      <ConfirmDialog />
      <Notifications />
    </>
  )
}
