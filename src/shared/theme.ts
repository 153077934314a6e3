export const colors = {
  background: '#12100d',
  panel: '#1b1814',
  raised: '#1e1a15',
  backdropTop: '#392819',
  glowAmber: 'rgba(255, 160, 40, 0.12)',
  glowTeal: 'rgba(39, 231, 187, 0.06)',
  text: '#f4efe6',
  textSecondary: '#b3a994',
  accent: '#ffa028',
  onAccent: '#241705',
  accentTint: 'rgba(255, 160, 40, 0.13)',
  card: 'rgba(255, 255, 255, 0.045)',
  cardBorder: 'rgba(244, 239, 230, 0.08)',
  cardBorderTop: 'rgba(244, 239, 230, 0.16)',
  controlBorder: 'rgba(244, 239, 230, 0.38)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  success: '#58d68a',
  warning: '#ffd05b',
  danger: '#ff7a5c',
  white: '#ffffff',
  black: '#000000'
} as const

/** Assigned to members in join order. */
export const singerColors = [
  '#ff5c65',
  '#ffc53d',
  '#7c9bff',
  '#f98424',
  '#da81da',
  '#27e7bb'
] as const

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32 } as const

export const radii = { sm: 12, md: 18, lg: 26, capsule: 999 } as const

export const fontSizes = {
  caption: 12,
  small: 14,
  body: 16,
  subtitle: 18,
  title: 28,
  display: 40
} as const

export const sizes = {
  touchTarget: 44,
  button: 54,
  header: 62,
  tabBar: 64,
  settingsRow: 62,
  chip: 32,
  /** From this viewport width, Queue and Search are side by side. */
  wideLayout: 700
} as const

/** `family` and `weight` select a face in CSS; `postScriptName` selects it in React Native. */
export const fonts = {
  regular: {
    family: 'Bricolage Grotesque',
    weight: 400,
    postScriptName: 'BricolageGrotesque-Regular'
  },
  bold: {
    family: 'Bricolage Grotesque',
    weight: 800,
    postScriptName: 'BricolageGrotesque-ExtraBold'
  },
  mono: { family: 'Martian Mono', weight: 600, postScriptName: 'MartianMono-SemiBold' }
} as const

export const transitionDurationsMs = { short: 150, long: 250 } as const
