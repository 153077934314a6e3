import { colors, fonts, fontSizes, radii, sizes, spacing } from '../src/shared/theme'

const FONT_FACES = [fonts.regular, fonts.bold].map(
  ({ family, weight, postScriptName }) => `
  @font-face {
    font-family: '${family}';
    font-weight: ${weight};
    src: url('/dev/assets/${postScriptName}.ttf');
  }`
)

export const DEV_PAGE_STYLES = `${FONT_FACES.join('')}
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    min-height: 100vh;
    background:
      radial-gradient(circle at top left, ${colors.glowAmber}, transparent 50%),
      radial-gradient(circle at bottom right, ${colors.glowTeal}, transparent 50%),
      ${colors.background};
    color: ${colors.text};
    font: ${fontSizes.body}px/1.4 '${fonts.regular.family}', sans-serif;
    overflow-wrap: anywhere;
  }
  main { max-width: 820px; margin: auto; padding: ${spacing.xl}px ${spacing.gutter}px; }
  h1 { font-size: ${fontSizes.title}px; }
  h2 { margin: ${spacing.xl}px 0 ${spacing.gutter}px; font-size: ${fontSizes.subtitle}px; }
  h3 { font-size: ${fontSizes.body}px; }
  p { margin-top: ${spacing.xs}px; color: ${colors.textSecondary}; }
  ul {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
    gap: ${spacing.md}px;
    list-style: none;
  }
  .heading { display: flex; align-items: baseline; justify-content: space-between; }
  .card {
    padding: ${spacing.gutter}px;
    border: 1px solid ${colors.cardBorder};
    border-top-color: ${colors.cardBorderTop};
    border-radius: ${radii.md}px;
    background: ${colors.card};
  }
  .actions { display: flex; flex-wrap: wrap; gap: ${spacing.sm}px; margin-top: ${spacing.lg}px; }
  .button {
    display: inline-flex;
    align-items: center;
    min-height: ${sizes.touchTarget}px;
    padding: 0 ${spacing.lg}px;
    border: 1px solid ${colors.controlBorder};
    border-radius: ${radii.capsule}px;
    color: inherit;
    font-size: ${fontSizes.small}px;
    font-weight: ${fonts.bold.weight};
    text-decoration: none;
  }
  .button:hover { background: ${colors.accentTint}; }
  .button:active { opacity: 0.8; }
  .button:focus-visible { outline: 3px solid ${colors.accent}; outline-offset: 2px; }
  .button.primary { border-color: transparent; background: ${colors.accent}; color: ${colors.onAccent}; }
`
