import { resolve } from 'node:path'
import react from '@vitejs/plugin-react'
import { defineConfig, type Plugin } from 'vite'
import { compression } from 'vite-plugin-compression2'
import { BUILD_DIRECTORY } from './build-directory.config.ts'
import { colors } from './src/shared/theme.ts'
import { generateThemeCss } from './src/web/styles/theme-css.ts'

const themePlugin: Plugin = {
  name: 'songround-theme',
  transformIndexHtml: () => [
    { tag: 'meta', attrs: { name: 'theme-color', content: colors.background }, injectTo: 'head' },
    { tag: 'style', children: generateThemeCss(), injectTo: 'head' }
  ]
}

export default defineConfig({
  root: resolve(import.meta.dirname, 'src/web'),
  plugins: [react(), themePlugin, compression({ algorithms: ['gzip', 'brotliCompress'] })],
  build: {
    outDir: resolve(BUILD_DIRECTORY, 'web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 600,
    rolldownOptions: {
      // Every statically imported module is on the guest's path, which loads as one chunk.
      output: { codeSplitting: { groups: [{ name: 'guest', tags: ['$initial'] }] } }
    }
  }
})
