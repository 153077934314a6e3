import './styles/global.css'
import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import { ClientProvider } from '../client/ClientProvider'
import { App } from './App'
import { browserPlatform } from './shell/browser-platform'

const rootElement = document.getElementById('root')
if (!rootElement) throw new Error('index.html has no element with id "root"')

createRoot(rootElement).render(
  <StrictMode>
    <ClientProvider platform={browserPlatform}>
      <App />
    </ClientProvider>
  </StrictMode>
)
