.header {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  flex: none;
  align-items: center;
  min-height: var(--size-header);
  padding-inline: var(--space-sm);
  border-radius: var(--radius-capsule);
  background: var(--color-panel);
}

@media (max-height: 620px) {
  .header {
    min-height: var(--size-button);
    padding-inline: var(--space-xs);
  }
}
