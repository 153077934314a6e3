.error {
  display: flex;
  gap: var(--space-sm);
  color: var(--color-danger);
  font-size: var(--text-small);
  text-align: start;
}

.error svg {
  height: 1lh;
}
