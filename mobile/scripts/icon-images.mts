export interface IconImage {
  /** Relative to the repository root. */
  path: string
  /** `width`, `height` and `markSize` are in density-independent pixels. */
  width: number
  height: number
  markSize: number
  /** Pixels per density-independent pixel. */
  scale: number
  background: 'none' | 'rectangle' | 'circle'
  label?: string
}

const ANDROID_RESOURCES = 'mobile/android/app/src/main/res'
const IOS_ASSETS = 'mobile/ios/Songround/Images.xcassets'
const SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }

const LEGACY_ICON = { width: 48, height: 48, markSize: 38, background: 'circle' } as const
/** Launchers mask everything outside the central 66 dp circle. */
const ADAPTIVE_ICON = { width: 108, height: 108, markSize: 58, background: 'none' } as const
/** Android masks everything outside the central 192 dp circle. */
const ANDROID_LAUNCH_MARK = { width: 288, height: 288, markSize: 144, background: 'none' } as const
const TV_BANNER = { width: 160, height: 90, markSize: 42, background: 'rectangle' } as const
const IOS_ICON = { width: 1024, height: 1024, markSize: 800, background: 'rectangle' } as const
const IOS_LAUNCH_MARK = { width: 144, height: 144, markSize: 144, background: 'none' } as const

export const ICON_IMAGES: IconImage[] = [
  ...Object.entries(SCALE_BY_DENSITY).flatMap(([density, scale]) => {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`
    return [
      { ...LEGACY_ICON, scale, path: `${directory}/ic_launcher.png` },
      { ...ADAPTIVE_ICON, scale, path: `${directory}/ic_launcher_foreground.png` }
    ]
  }),
  {
    ...ANDROID_LAUNCH_MARK,
    scale: 3,
    path: `${ANDROID_RESOURCES}/drawable-xxhdpi/launch_mark.png`
  },
  {
    ...TV_BANNER,
    scale: 2,
    label: 'Songround',
    path: `${ANDROID_RESOURCES}/drawable-xhdpi/tv_banner.png`
  },
  { ...IOS_ICON, scale: 1, path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png` },
  { ...IOS_LAUNCH_MARK, scale: 2, path: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@2x.png` },
  { ...IOS_LAUNCH_MARK, scale: 3, path: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@3x.png` }
]
