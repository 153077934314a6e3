.field {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  padding-inline: var(--space-lg) 2px;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-capsule);
  background: var(--color-panel);
  color: var(--color-text-secondary);
}

.field:has(input:focus) {
  outline: 2px solid var(--color-accent);
  outline-offset: -1px;
}

.field input {
  flex: 1;
  min-width: 0;
  min-height: 48px;
  padding: 0;
  border: 0;
  outline: none;
  background: none;
  color: var(--color-text);
  caret-color: var(--color-accent);
  text-overflow: ellipsis;
  appearance: none;
}

.field input::placeholder {
  color: var(--color-text-secondary);
}

.field input::-webkit-search-cancel-button {
  display: none;
}

.chips {
  display: flex;
  gap: var(--space-sm);
  margin-inline: calc(-1 * var(--space-xs));
  padding-inline: var(--space-xs);
  overflow-x: auto;
  scrollbar-width: none;
}

/* A mouse cannot swipe a row sideways. */
@media (hover: hover) {
  .chips {
    scrollbar-width: thin;
  }
}

@media (hover: hover) and (min-width: 700px) {
  .chips {
    flex-wrap: wrap;
    row-gap: 0;
  }
}

.filters {
  margin-block: calc(-1 * var(--space-xs));
}
