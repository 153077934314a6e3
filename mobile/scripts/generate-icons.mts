// Renders assets/mark.svg into the favicon, app icons, launch images and TV banner.
import { readFileSync, writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { chromium } from '@playwright/test'
import { colors, fonts } from '../../src/shared/theme'
import { getChromiumLaunchOptions } from '../../test/support/chromium'
import { ICON_IMAGES, type IconImage } from './icon-images.mjs'

const ROOT_DIRECTORY = resolve(import.meta.dirname, '../..')
const GRADIENT = `linear-gradient(${colors.backdropTop}, ${colors.background})`
const BACKGROUND_STYLES: Record<IconImage['background'], string> = {
  none: '',
  rectangle: `background: ${GRADIENT}`,
  circle: `background: ${GRADIENT}; border-radius: 50%`
}

const markSvg = readFileSync(join(ROOT_DIRECTORY, 'assets/mark.svg'), 'utf8')
const fontPath = join(ROOT_DIRECTORY, `mobile/assets/fonts/${fonts.bold.postScriptName}.ttf`)
const fontBase64 = readFileSync(fontPath, 'base64')

function createFaviconSvg(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 108 108">
<rect width="108" height="108" rx="24" fill="${colors.background}"/>
<svg x="6" y="6" width="96" height="96">
${markSvg}</svg>
</svg>
`
}

function createHtml({ markSize, background, label = '' }: IconImage): string {
  return `<!doctype html>
    <style>
      @font-face { font-family: Label; src: url(data:font/ttf;base64,${fontBase64}) }
      main { position: fixed; inset: 0; display: flex; align-items: center; justify-content: center }
      main { gap: 6px; font: 17px Label; color: ${colors.text}; ${BACKGROUND_STYLES[background]} }
      svg { width: ${markSize}px; height: ${markSize}px }
    </style>
    <main>${markSvg}${label}</main>`
}

writeFileSync(join(ROOT_DIRECTORY, 'assets/icon.svg'), createFaviconSvg())

const browser = await chromium.launch(getChromiumLaunchOptions(['--font-render-hinting=none']))
for (const image of ICON_IMAGES) {
  const { width, height, scale, path } = image
  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: scale })
  await page.setContent(createHtml(image))
  await page.screenshot({
    path: join(ROOT_DIRECTORY, path),
    omitBackground: image.background !== 'rectangle'
  })
  await page.close()
}
await browser.close()
