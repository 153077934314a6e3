// PLACEHOLDER
export function UpgradeScreen(): null {
  return null
}
