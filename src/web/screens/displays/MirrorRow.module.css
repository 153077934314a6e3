.details {
  border-top: 1px solid var(--color-card-border);
}

.summary {
  display: block;
  border-radius: var(--radius-md);
  outline-offset: -2px;
  cursor: pointer;
}

.summary::-webkit-details-marker {
  display: none;
}

.chevron {
  color: var(--color-text-secondary);
}

.details[open] .chevron {
  rotate: 180deg;
}

.steps {
  display: grid;
  gap: var(--space-sm);
  margin: 0 0 var(--space-md);
  padding-inline-start: var(--space-xl);
  font-size: var(--text-small);
  list-style: decimal;
}

.steps ::marker {
  color: var(--color-accent);
  font-weight: var(--weight-bold);
}
