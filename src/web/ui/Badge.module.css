.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
  padding: 2px var(--space-sm);
  border-radius: var(--radius-capsule);
  background: color-mix(in srgb, currentColor 12%, transparent);
  font-size: var(--text-caption);
  font-weight: var(--weight-bold);
  white-space: nowrap;
}
