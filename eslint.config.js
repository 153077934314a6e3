import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const NON_PRODUCTION_DIRECTORIES = ['dev', 'test', 'bench', '__tests__']

/** Forbids `files` to import from `directoryNames`, non-production code and `packageNames`. */
function restrictImports(files, directoryNames, packageNames = []) {
  const directoryPattern = [...directoryNames, ...NON_PRODUCTION_DIRECTORIES].join('|')
  const patterns = [
    {
      regex: `^(\\.\\./)+(src/)?(${directoryPattern})(/|$)|^\\./dev/`,
      message: 'Imports run one way: web, display and mobile -> client -> shared <- server.'
    }
  ]
  return { files, rules: { 'no-restricted-imports': ['error', { patterns, paths: packageNames }] } }
}

export default defineConfig(
  globalIgnores(['**/dist', 'test-results', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } }
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'mobile/__tests__/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error'
    }
  },
  {
    // Metro, Babel and Jest load their configuration and mock factories as CommonJS.
    files: ['mobile/*.js', 'mobile/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' }
  },
  restrictImports(['src/shared/**'], ['client', 'server', 'web', 'display', 'mobile'], ['react']),
  restrictImports(['src/server/**'], ['client', 'web', 'display', 'mobile']),
  restrictImports(
    ['src/client/**'],
    ['server', 'web', 'display', 'mobile'],
    ['react-dom', 'react-native']
  ),
  restrictImports(['src/web/**'], ['server', 'display', 'mobile']),
  restrictImports(
    ['src/display/**'],
    ['server', 'web', 'mobile'],
    ['@tanstack/react-query', 'zod']
  ),
  restrictImports(
    ['mobile/src/**', 'mobile/App.tsx', 'mobile/index.js'],
    ['server', 'web', 'display'],
    ['react-dom']
  )
)
