import { resolve } from 'node:path'
import legacy from '@vitejs/plugin-legacy'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'
import { compression } from 'vite-plugin-compression2'
import { BUILD_DIRECTORY } from './build-directory.config.ts'

const root = resolve(import.meta.dirname, 'src/display')

/**
 * The core-js modules that the bundle needs on Chromium 53. Automatic detection adds 50 kB for
 * methods that are never called. test/e2e/display/legacy-browser.spec.ts checks this list.
 */
const POLYFILLS = [
  'es.array.flat',
  'es.array.flat-map',
  'es.array.sort',
  'es.global-this',
  'es.object.entries',
  'es.object.from-entries',
  'es.object.get-own-property-descriptors',
  'es.object.values',
  'es.promise.finally'
]

export default defineConfig({
  root,
  base: '/display/',
  plugins: [
    react(),
    // Chromium 53 is the browser engine of LG's 2018 TVs. `targets` also applies to the CSS.
    legacy({ targets: ['chrome >= 53'], renderModernChunks: false, polyfills: POLYFILLS }),
    compression({ algorithms: ['gzip', 'brotliCompress'] })
  ],
  build: {
    outDir: resolve(BUILD_DIRECTORY, 'display'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    rolldownOptions: { input: [resolve(root, 'tv.html'), resolve(root, 'cast.html')] }
  }
})
