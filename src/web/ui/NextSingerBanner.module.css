.banner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-xs);
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-size: var(--text-small);
}
