.row {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  color: var(--color-text-secondary);
  font-size: var(--text-caption);
}

.track {
  display: grid;
  flex: 1;
  height: var(--space-xs);
  overflow: hidden;
  border-radius: var(--radius-capsule);
  background: var(--color-card-border-top);
}

.fill {
  background: var(--color-accent);
  transform-origin: left;
}
