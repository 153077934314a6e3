.touchTarget {
  flex: none;
  min-width: var(--size-touch-target);
  min-height: var(--size-touch-target);
  outline: none;
}

.chip {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--size-chip);
  padding-inline: var(--space-md);
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-capsule);
  font-size: var(--text-small);
  font-weight: var(--weight-bold);
  white-space: nowrap;
  transition: background-color var(--duration-short);
}

[aria-pressed='true'] > .chip {
  border-color: var(--color-accent);
  background: var(--color-accent);
  color: var(--color-on-accent);
}

:focus-visible > .chip {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}
