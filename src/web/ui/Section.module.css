.section {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: var(--space-sm);
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  padding-inline: var(--space-xs);
}
