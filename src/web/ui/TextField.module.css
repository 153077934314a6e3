.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  text-align: start;
}

.label {
  font-size: var(--text-small);
  font-weight: var(--weight-bold);
}

.input {
  width: 100%;
  min-height: var(--size-button);
  padding-inline: var(--space-lg);
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-md);
  background: var(--color-panel);
  caret-color: var(--color-accent);
  font-size: var(--text-subtitle);
}

.input::placeholder {
  color: var(--color-text-secondary);
  opacity: 0.8;
}

.input:focus-visible {
  outline-offset: -1px;
}

.input[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.code {
  min-height: var(--size-tab-bar);
  font-size: var(--text-title);
  letter-spacing: 0.12em;
  text-align: center;
  text-transform: uppercase;
}
