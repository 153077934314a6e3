.room,
.column,
.controls {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}

.room {
  max-width: 1160px;
  height: 100dvh;
  margin-inline: auto;
  padding: max(var(--space-sm), env(safe-area-inset-top))
    max(var(--space-md), env(safe-area-inset-right))
    max(var(--space-sm), env(safe-area-inset-bottom))
    max(var(--space-md), env(safe-area-inset-left));
}

.column {
  flex: 1;
  min-width: 0;
  min-height: 0;
}

.panes {
  display: flex;
  flex: 1;
  gap: var(--space-gutter);
  /* Long notices make the page scroll instead of collapsing the lists. */
  min-height: 60dvh;
}

/* The padding keeps focus outlines inside the clipped area. */
.panel {
  gap: var(--space-md);
  margin-inline: calc(-1 * var(--space-xs));
  padding: var(--space-xs);
}

/* An on-screen keyboard leaves too little height for both the results and the controls. */
@media (max-height: 480px) {
  .room:has(input:not([type='range']):focus) .controls {
    display: none;
  }
}

@media (min-width: 700px) and (min-height: 621px) {
  .room {
    gap: var(--space-lg);
    padding: var(--space-gutter);
  }
}
