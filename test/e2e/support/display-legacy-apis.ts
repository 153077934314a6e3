import { createRequire } from 'node:module'
import type { CompatData, Identifier } from '@mdn/browser-compat-data'

const OLDEST_CHROMIUM_VERSION = 53

export const compatData: CompatData = createRequire(import.meta.url)('@mdn/browser-compat-data')

/** True if Chromium 53 has `feature` under its standard name, without a flag. */
export function isSupportedByOldestChromium(feature: Identifier) {
  return [feature.__compat?.support.chrome ?? []].flat().some(statement => {
    const version = parseFloat(String(statement.version_added).replace('≤', ''))
    const isStandard = !statement.prefix && !statement.alternative_name && !statement.flags
    return isStandard && version <= OLDEST_CHROMIUM_VERSION
  })
}

/** The globals (`[name]`) and their members (`[name, member]`) that Chromium 53 lacks. */
export function listNewerApis() {
  const globals = Object.entries({ ...compatData.api, ...compatData.javascript.builtins })
  return globals.flatMap(([name, feature]) => {
    if (!isSupportedByOldestChromium(feature)) return [[name]]
    return Object.entries(feature)
      .filter(([, member]) => '__compat' in member && !isSupportedByOldestChromium(member))
      .map(([memberName]) => [name, memberName])
  })
}

/** An init script. It leaves the fake player's iframe alone, because that stands in for YouTube. */
export function deleteApis(apiPaths: string[][]) {
  if (window !== window.top) return
  for (const [name, member] of apiPaths) {
    const owner = Object(window[name])
    if (!member) Reflect.deleteProperty(window, name)
    else if (name === 'Window') Reflect.deleteProperty(window, member)
    else {
      Reflect.deleteProperty(owner, member.replace(/_static$/, ''))
      const key = member.startsWith('@@') ? Symbol[member.slice(2)] : member
      Reflect.deleteProperty(owner.prototype ?? {}, key)
    }
  }
}
