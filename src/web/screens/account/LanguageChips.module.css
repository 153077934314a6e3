.chips {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-sm);
}
