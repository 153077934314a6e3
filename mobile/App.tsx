// Hermes has no Intl.PluralRules, which i18next needs for counts.
import 'intl-pluralrules'
import type { ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { ClientProvider } from '../src/client/ClientProvider'
import type { ClientPlatform } from '../src/client/platform'
import { CastProvider } from './src/cast/CastProvider'
import { RootNavigator } from './src/navigation/RootNavigator'
import { ServicesContext, type Services } from './src/platform/useServices'
import { TvApp } from './src/tv/TvApp'
import { colors } from './src/ui/theme'
import { ToastHost } from './src/ui/ToastHost'

interface AppProps {
  platform: ClientPlatform
  services: Services
}

export function App({ platform, services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ClientProvider platform={platform}>
            {Platform.isTV ? (
              <TvApp />
            ) : (
              <CastProvider>
                <RootNavigator />
              </CastProvider>
            )}
          </ClientProvider>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } })
