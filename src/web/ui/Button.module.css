.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  max-width: 100%;
  min-height: var(--size-button);
  padding: var(--space-xs) var(--space-gutter);
  border: 1px solid transparent;
  border-radius: var(--radius-md);
  font-weight: var(--weight-bold);
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
}

.compact {
  min-height: var(--size-touch-target);
  padding-inline: var(--space-lg);
  border-radius: var(--radius-capsule);
  font-size: var(--text-small);
}

.primary {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.secondary {
  border-color: var(--color-card-border-top);
  background: var(--color-card);
  color: var(--color-text);
}

.tinted {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.danger {
  border-color: color-mix(in srgb, var(--color-danger) 40%, transparent);
  background: color-mix(in srgb, var(--color-danger) 10%, transparent);
  color: var(--color-danger);
}

.text {
  padding-inline: var(--space-md);
  color: var(--color-accent);
}

@media (hover: hover) {
  .button:hover:not(:disabled) {
    background-image: linear-gradient(var(--color-card-border), var(--color-card-border));
  }
}
