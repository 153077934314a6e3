.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-settings-row);
  padding: var(--space-sm) var(--space-md);
}

.text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
