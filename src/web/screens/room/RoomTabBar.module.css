.bar {
  display: flex;
  min-height: var(--size-tab-bar);
  padding: var(--space-xs);
  border-radius: var(--radius-capsule);
  background: var(--color-panel);
}

.tab {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  border-radius: var(--radius-capsule);
  color: var(--color-text-secondary);
  font-size: var(--text-caption);
  font-weight: var(--weight-bold);
}

.tab[aria-current='true'] {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.badge {
  position: absolute;
  top: 2px;
  left: calc(50% + var(--space-sm));
  min-width: 18px;
  padding-inline: var(--space-xs);
  border-radius: var(--radius-capsule);
  background: var(--color-accent);
  color: var(--color-on-accent);
  line-height: 18px;
}

@media (max-height: 620px) {
  .bar {
    min-height: var(--size-button);
  }
}
