.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: var(--space-sm);
  padding-inline-start: var(--space-md);
}

.highlighted {
  border-color: var(--color-accent);
}

.thumbnail {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: clamp(56px, 21%, 96px);
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border-radius: var(--space-sm);
  background: var(--color-card-border);
  color: var(--color-text-secondary);
}

.thumbnail img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.text {
  flex: 1;
  min-width: 0;
  margin-inline: var(--space-md) var(--space-xs);
}

.title {
  display: -webkit-box;
  overflow: hidden;
  font-size: var(--text-small);
  line-height: 1.45;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  /* Stacked accents of the hidden third line reach into the second. */
  clip-path: inset(0 0 0.1em);
}

.details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px var(--space-sm);
  margin-top: 2px;
  color: var(--color-text-secondary);
  font-size: var(--text-caption);
  overflow-wrap: anywhere;
}

.footer {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: var(--space-sm);
  width: 100%;
  padding: var(--space-sm) var(--space-xs) var(--space-xs) 0;
}
