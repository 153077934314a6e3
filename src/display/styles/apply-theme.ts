import '@fontsource/bricolage-grotesque/400.css'
import '@fontsource/bricolage-grotesque/800.css'
import '@fontsource/martian-mono/latin-600.css'
import { colors, fonts, transitionDurationsMs } from '../../shared/theme'
import './base.css'
import './stage.css'
import './components.css'
import './figures.css'
import './screens.css'

/** Exposes the design tokens as the CSS custom properties that the style sheets read. */
export function applyTheme(): void {
  const tokens = {
    ...colors,
    textFont: `'${fonts.regular.family}', sans-serif`,
    monoFont: `'${fonts.mono.family}', monospace`,
    transitionDuration: `${transitionDurationsMs.long}ms`
  }
  for (const [name, value] of Object.entries(tokens)) {
    document.documentElement.style.setProperty(`--${name}`, value)
  }
}
