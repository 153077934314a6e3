.banner {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  border: 1px solid color-mix(in srgb, currentColor 22%, transparent);
  border-radius: var(--radius-md);
  background: color-mix(in srgb, currentColor 8%, var(--color-panel));
}

.banner > svg {
  margin-inline-start: var(--space-md);
}

.message {
  flex: 1 1 11.5rem;
  padding: var(--space-sm) var(--space-md) var(--space-sm) var(--space-sm);
  color: var(--color-text);
  font-size: var(--text-small);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  max-width: 100%;
  padding: var(--space-xs);
}

.buttons:empty {
  display: none;
}
