.banner {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  padding-inline: var(--space-md) var(--space-xs);
  border: 1px solid color-mix(in srgb, currentColor 22%, transparent);
  border-radius: var(--radius-md);
  background: color-mix(in srgb, currentColor 8%, var(--color-panel));
}

.message {
  flex: 1;
  padding-block: var(--space-sm);
  color: var(--color-text);
  font-size: var(--text-small);
}

.banner > :is(a, button) {
  max-width: 45%;
}
