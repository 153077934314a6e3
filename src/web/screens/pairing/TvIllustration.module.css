.tv {
  position: relative;
  display: grid;
  flex: none;
  place-content: center;
  place-items: center;
  gap: var(--space-sm);
  width: min(100%, 280px);
  margin: 0 auto var(--space-lg);
  aspect-ratio: 16 / 9;
  border: 3px solid var(--color-control-border);
  border-radius: var(--radius-md);
  background: var(--color-panel);
  font-size: 28px;
}

/* The stand. */
.tv::after {
  content: '';
  position: absolute;
  inset: auto 32% -14px;
  height: var(--space-xs);
  border-radius: var(--radius-capsule);
  background: var(--color-control-border);
}

@media (max-height: 620px) {
  .tv {
    margin-bottom: var(--space-sm);
    aspect-ratio: 4;
  }

  .tv img {
    display: none;
  }
}
