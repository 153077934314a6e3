.dialog {
  width: 400px;
  margin: auto;
  border-radius: var(--radius-lg);
}

.content {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-gutter);
}

.title {
  font-size: var(--text-subtitle);
}

.message {
  color: var(--color-text-secondary);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  margin-top: var(--space-md);
}

.buttons > button {
  flex: 1 0 auto;
}
