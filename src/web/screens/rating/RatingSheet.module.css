.heading {
  margin-bottom: var(--space-xs);
  font-size: var(--text-title);
}

.stars {
  display: flex;
  justify-content: center;
}

.star {
  display: grid;
  flex: 0 1 60px;
  place-items: center;
  height: 60px;
  border-radius: var(--radius-md);
  color: var(--color-text-secondary);
}

.filled {
  color: var(--color-accent);
  fill: currentColor;
}
