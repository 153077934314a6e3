@import './fonts.css';

/* Unlayered rules win over this layer, so a CSS module overrides it in any load order. */
@layer base {
  *,
  ::before,
  ::after {
    box-sizing: border-box;
    margin: 0;
  }

  html {
    background: var(--color-background);
    color: var(--color-text);
    font-family: var(--font-regular), 'Bricolage Grotesque Extended', system-ui, sans-serif;
    line-height: 1.35;
    scrollbar-color: var(--color-card-border-top) transparent;
    -webkit-text-size-adjust: 100%;
    -webkit-tap-highlight-color: transparent;
  }

  body::before {
    content: '';
    position: fixed;
    inset: 0;
    z-index: -1;
    background:
      radial-gradient(max(70vw, 520px) 75vh at 8% 0, var(--color-glow-amber), transparent),
      radial-gradient(max(45vw, 420px) 45vh at 8% 0, var(--color-glow-amber), transparent),
      radial-gradient(max(60vw, 420px) 60vh at 100% 100%, var(--color-glow-teal), transparent);
  }

  h1,
  h2,
  h3,
  strong {
    font-weight: var(--weight-bold);
  }
  h1,
  h2,
  h3 {
    line-height: 1.25;
  }
  h1,
  h2,
  h3,
  p,
  dd {
    overflow-wrap: anywhere;
  }
  ul,
  ol {
    padding: 0;
    list-style: none;
  }
  a {
    color: var(--color-accent);
    text-underline-offset: 3px;
  }
  svg {
    flex: none;
  }
  button,
  input,
  select {
    color: inherit;
    font: inherit;
  }
  button {
    padding: 0;
    border: 0;
    background: none;
    cursor: pointer;
    touch-action: manipulation;
  }
  fieldset {
    min-width: 0;
    padding: 0;
    border: 0;
  }
  :disabled,
  [aria-disabled='true'] {
    cursor: default;
  }
  :focus-visible {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
  }
  [tabindex='-1']:focus-visible {
    outline: none;
  }
  ::selection {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }

  .card {
    border: 1px solid var(--color-card-border);
    border-top-color: var(--color-card-border-top);
    border-radius: var(--radius-md);
    background: var(--color-card);
  }

  .stack {
    display: flex;
    flex-direction: column;
    gap: var(--space-lg);
  }

  .pressable {
    transition:
      scale var(--duration-short),
      filter var(--duration-short),
      background-color var(--duration-short);
  }
  .pressable:active {
    scale: 0.97;
  }
  .pressable:is(:disabled, [aria-disabled='true']) {
    opacity: 0.45;
    scale: 1;
  }

  .secondary-text {
    color: var(--color-text-secondary);
    font-size: var(--text-small);
  }

  .centered {
    text-align: center;
    text-wrap: balance;
  }

  .section-title {
    color: var(--color-text-secondary);
    font-size: var(--text-caption);
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  .mono {
    font-family: var(--font-mono), monospace;
    font-weight: var(--weight-mono);
  }

  .truncate {
    min-width: 0;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .visually-hidden {
    position: absolute;
    top: 0;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
