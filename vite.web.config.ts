import { resolve } from 'node:path'
import react from '@vitejs/plugin-react'
import { defineConfig, type Plugin, type Rolldown } from 'vite'
import { compression } from 'vite-plugin-compression2'
import { BUILD_DIRECTORY } from './build-directory.config.ts'
import { LANGUAGES } from './src/shared/i18n/languages.ts'
import { colors } from './src/shared/theme.ts'
import { generateThemeCss } from './src/web/styles/theme-css.ts'

const themePlugin: Plugin = {
  name: 'songround-theme',
  transformIndexHtml: () => [
    { tag: 'meta', attrs: { name: 'theme-color', content: colors.background }, injectTo: 'head' },
    { tag: 'style', children: generateThemeCss(), injectTo: 'head' }
  ]
}

/** Emits `index.en.html` and `index.vi.html`, which download their strings beside the script. */
const languagePagesPlugin: Plugin = {
  name: 'songround-language-pages',
  enforce: 'post',
  generateBundle(_options, bundle) {
    const html = String((bundle['index.html'] as Rolldown.OutputAsset).source)
    for (const language of LANGUAGES) {
      const chunk = Object.values(bundle).find(output => output.name === language)
      if (!chunk) throw new Error(`The bundle has no chunk named "${language}"`)
      const source = html
        .replace('<html lang="en">', `<html lang="${language}">`)
        .replace('</head>', `<link rel="modulepreload" href="/${chunk.fileName}"></head>`)
      this.emitFile({ type: 'asset', fileName: `index.${language}.html`, source })
    }
  }
}

export default defineConfig({
  root: resolve(import.meta.dirname, 'src/web'),
  plugins: [
    react(),
    themePlugin,
    languagePagesPlugin,
    compression({ algorithms: ['gzip', 'brotliCompress'] })
  ],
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
