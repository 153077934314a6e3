.item {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-sm);
  padding: var(--space-md);
}

.item:not(:first-child) {
  border-top: 1px solid var(--color-card-border);
}

.summary {
  display: flex;
  flex: 1 1 190px;
  align-items: center;
  gap: var(--space-md);
}

.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-sm);
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.text {
  display: grid;
  gap: 2px;
  min-width: 0;
  overflow-wrap: anywhere;
}

.details,
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-sm);
}

.buttons {
  row-gap: var(--space-sm);
}

.buttons > button {
  flex: 1 0 auto;
}
