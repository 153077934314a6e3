.section h2 {
  font-size: var(--text-subtitle);
}

.section p {
  margin-top: var(--space-sm);
  color: var(--color-text-secondary);
  line-height: 1.55;
}

.section a {
  display: inline-flex;
  align-items: center;
  min-height: var(--size-touch-target);
  overflow-wrap: anywhere;
}
