// PLACEHOLDER
export function ScreensSheet(): null {
  return null
}
