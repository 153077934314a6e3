.name {
  margin-bottom: var(--space-xs);
  font-size: var(--text-title);
  letter-spacing: -0.02em;
}

.addAll {
  display: grid;
  gap: var(--space-sm);
  text-align: center;
}
