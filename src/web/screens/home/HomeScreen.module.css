.brand {
  flex: 1;
  margin-inline-start: var(--space-sm);
  color: var(--color-accent);
  font-size: var(--text-subtitle);
}

.greeting {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: var(--space-sm);
  padding-top: var(--space-md);
}

.greeting h1 {
  font-size: clamp(var(--text-title), 9vw, var(--text-display));
}

.greeting p {
  color: var(--color-text-secondary);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);
}

.buttons > a {
  flex: 1 0 auto;
}
