.dock {
  flex: none;
  overflow: hidden;
  border-radius: var(--radius-lg);
  background: var(--color-raised);
}

.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
}

.song {
  display: grid;
  grid-template-columns: auto auto;
  column-gap: var(--space-md);
  font-size: var(--text-caption);
  line-height: 1.5;
}

.status {
  color: var(--color-text-secondary);
  text-align: end;
}

.title {
  grid-column: span 2;
  font-size: var(--text-small);
  contain: inline-size;
}

.controls,
.volume {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.volume {
  flex: 1;
  min-width: 0;
  margin-inline-start: var(--space-xs);
  color: var(--color-text-secondary);
  font-size: var(--text-caption);
}

.volume input {
  flex: 1;
  min-width: 0;
  height: var(--size-touch-target);
  accent-color: var(--color-text);
}

@media (max-height: 620px) {
  .content {
    gap: 2px;
    padding-block: var(--space-sm);
  }
}

/* A short phone needs this height for search results; the other tabs keep the controls. */
@media (max-width: 699px) and (max-height: 700px) {
  main:has([role='search']) .content,
  main:has([role='search']) .dock:has(> .content:only-child) {
    display: none;
  }
}
