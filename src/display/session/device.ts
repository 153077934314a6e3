/** The first match wins, so TVs precede the operating systems that their user agents also name. */
const DEVICE_NAMES: [RegExp, string][] = [
  [/CrKey/, 'Chromecast'],
  [/Web0S|webOS|NetCast/i, 'LG TV'],
  [/Tizen/, 'Samsung TV'],
  [/BRAVIA/i, 'Sony TV'],
  [/\bAFT[A-Z]/, 'Fire TV'],
  [/VIDAA|Hisense/i, 'Hisense TV'],
  [/Google ?TV|Chromecast/i, 'Google TV'],
  [/Android ?TV/i, 'Android TV'],
  [/Smart-?TV|HbbTV/i, 'Smart TV'],
  [/Xbox/, 'Xbox'],
  [/PlayStation/, 'PlayStation'],
  [/iPad/, 'iPad'],
  [/iPhone/, 'iPhone'],
  [/CrOS/, 'Chromebook'],
  [/Macintosh/, 'Mac'],
  [/Windows/, 'Windows PC'],
  [/X11/, 'Linux PC']
]

export interface Device {
  /** Undefined for an unrecognized device, which clients name by its kind. */
  name?: string
  supportsVolume: boolean
}

export function detectDevice({
  userAgent,
  maxTouchPoints
}: Pick<Navigator, 'userAgent' | 'maxTouchPoints'>): Device {
  const matchedName = DEVICE_NAMES.find(([pattern]) => pattern.test(userAgent))?.[1]
  // iPadOS sends the user agent of a Mac.
  const name = matchedName === 'Mac' && maxTouchPoints > 1 ? 'iPad' : matchedName
  return { name, supportsVolume: name !== 'iPad' && name !== 'iPhone' }
}
