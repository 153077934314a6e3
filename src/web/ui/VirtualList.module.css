.list {
  display: grid;
  flex: none;
  grid-auto-rows: max-content;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
}
