.list {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}

.card {
  display: flex;
  flex: none;
  align-items: center;
  overflow: hidden;
}

.card > a > svg:first-child {
  color: var(--color-accent);
}

.card > a:not(:only-child) > svg:last-child {
  display: none;
}

.control {
  flex: none;
  margin-inline: calc(-1 * var(--space-sm)) var(--space-sm);
}

@media (max-width: 359px) {
  .card > a > svg:first-child {
    display: none;
  }
}

.card > a:is(:hover, :active) {
  background: none;
}

.card:has(> a:active) {
  background: var(--color-card-border);
}

@media (hover: hover) {
  .card:has(> a:hover) {
    background: var(--color-card-border);
  }
}
