.headline {
  margin-bottom: var(--space-xs);
  font-size: var(--text-title);
  letter-spacing: -0.02em;
}

.table {
  border-spacing: 0;
  font-size: var(--text-small);
}

.table :is(th, td) {
  width: 26%;
  padding: var(--space-md) var(--space-xs);
  color: var(--color-text-secondary);
  font-weight: inherit;
  text-align: center;
}

.table tbody tr > * {
  border-top: 1px solid var(--color-card-border);
}

.table tr > :first-child {
  width: auto;
  padding-inline-start: var(--space-lg);
  color: var(--color-text);
  text-align: start;
}

.table tr > :last-child {
  padding-inline-end: var(--space-md);
  color: var(--color-accent);
  font-weight: var(--weight-bold);
}
