/* The touch target extends over the thumbnail beside it, so the row keeps room for its title. */
.handle {
  z-index: 1;
  display: flex;
  flex: none;
  align-items: center;
  align-self: stretch;
  width: var(--size-touch-target);
  min-height: var(--size-touch-target);
  margin-inline: calc(-1 * var(--space-md)) calc(-1 * var(--space-lg));
  padding-inline-start: 6px;
  border-radius: var(--radius-sm);
  color: var(--color-text-secondary);
  cursor: grab;
  touch-action: none;
}

.handle[aria-disabled='true'] {
  opacity: 0.45;
}

.dragSource {
  opacity: 0.3;
}

.overlay {
  border-radius: var(--radius-md);
  background: var(--color-raised);
  box-shadow: 0 12px 32px var(--color-scrim);
  cursor: grabbing;
}
