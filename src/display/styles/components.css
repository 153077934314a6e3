.card {
  border: 1px solid var(--cardBorder);
  border-top-color: var(--cardBorderTop);
  border-radius: 1.1rem;
  background: var(--card);
}

.caption {
  color: var(--textSecondary);
  font-size: 1rem;
}

.caption.is-centered {
  margin: 0 auto;
}

.section-label {
  color: var(--textSecondary);
  font-size: 1rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.chip {
  display: inline-flex;
  align-items: center;
  max-width: 100%;
  height: 2.3em;
  padding: 0 1em;
  border: 1px solid var(--cardBorderTop);
  border-radius: 2em;
  background: var(--card);
  font-size: 1.05em;
  vertical-align: top;
}

.chip.is-neutral {
  color: var(--textSecondary);
}

.chip.is-accent {
  border-color: transparent;
  background: var(--accentTint);
  color: var(--accent);
}

.chip.is-success {
  color: var(--success);
}

.chip.is-warning {
  color: var(--warning);
}

.chip-icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  margin-right: 0.55em;
}

.chip-row {
  margin-top: 1em;
  font-size: 1.4rem;
}

.button {
  min-width: 12rem;
  margin-top: 1.8rem;
  padding: 0.75rem 1.4rem;
  border: 1px solid var(--controlBorder);
  border-radius: 1rem;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 1.25rem;
  font-weight: 800;
  cursor: pointer;
}

/* A shadow, because older browsers do not round an outline. */
.button.is-focused {
  border-color: var(--accent);
  background: var(--accent);
  box-shadow:
    0 0 0 0.15rem var(--background),
    0 0 0 0.3rem var(--accent);
  color: var(--onAccent);
}

.button[aria-disabled='true'] {
  opacity: 0.5;
}

.announcement {
  width: 100%;
  max-width: 46rem;
  text-align: center;
}

.announcement-icon {
  display: inline-block;
  padding: 1.4em;
  border-radius: 50%;
  background: var(--accentTint);
  color: var(--accent);
}

.announcement-icon svg {
  display: block;
  width: 2.8em;
  height: 2.8em;
}

.announcement-title {
  margin-top: 0.35em;
  font-size: 3.2rem;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.announcement-hint {
  margin-top: 0.9rem;
  color: var(--textSecondary);
  font-size: 1.5rem;
}

.notice .announcement {
  font-size: 0.7rem;
  text-align: left;
}

.notice .announcement-title {
  font-size: 2.2rem;
}

.notice .announcement-hint {
  font-size: 1.2rem;
}

.notice .button {
  width: 100%;
  margin-top: 1.1rem;
}
