import { readFileSync } from 'node:fs'
import { PNG } from 'pngjs'
import { expect, test } from 'vitest'
import { ICON_IMAGES } from '../../../mobile/scripts/icon-images.mts'
import { singerColors } from '../../../src/shared/theme'
import { listCaptures, readMobileFile, resolveMobilePath } from './mobile-files'

function readPngHeader(path) {
  const { width, height, alpha } = PNG.sync.read(readFileSync(resolveMobilePath(path)))
  return { width, height, alpha }
}

test('the mark has one dot for each singer color', () => {
  const markSvg = readMobileFile('../assets/mark.svg')

  expect(listCaptures(markSvg, /<circle[^>]*fill="(#\w+)"/g)).toEqual(singerColors)
})

test.each(ICON_IMAGES)('$path has its declared size', ({ path, width, height, scale }) => {
  expect(readPngHeader(`../${path}`)).toMatchObject({
    width: width * scale,
    height: height * scale
  })
})

test('the TV banner is 320 by 180 pixels at xhdpi', () => {
  const header = readPngHeader('android/app/src/main/res/drawable-xhdpi/tv_banner.png')

  expect(header).toMatchObject({ width: 320, height: 180 })
})

test('the iOS icon has no alpha channel, as the App Store requires', () => {
  const header = readPngHeader('ios/Songround/Images.xcassets/AppIcon.appiconset/AppIcon.png')

  expect(header.alpha).toBe(false)
})
