import { resolve } from 'node:path'
import { defineConfig } from 'vite'
import { BUILD_DIRECTORY } from './build-directory.config.ts'

export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    outDir: resolve(BUILD_DIRECTORY, 'server'),
    emptyOutDir: true,
    rolldownOptions: {
      input: { main: 'src/server/main.ts', 'import-catalog': 'src/server/catalog/import-main.ts' }
    }
  }
})
