.cards {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-sm);
}

.cards > div {
  padding: var(--space-lg);
}

.cards dt {
  display: flex;
  gap: var(--space-sm);
}

.cards dd {
  margin-top: var(--space-xs);
  font-weight: var(--weight-bold);
}

.cards svg,
.detail {
  color: var(--color-accent);
  font-size: var(--text-small);
}

.numeric {
  font-size: var(--text-title);
}

.fullWidth {
  grid-column: span 2;
  font-size: var(--text-subtitle);
}
