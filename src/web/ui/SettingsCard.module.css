.card {
  flex: none;
  overflow: hidden;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  min-height: var(--size-settings-row);
  padding: var(--space-md) var(--space-lg);
  color: var(--color-text);
  text-align: start;
  text-decoration: none;
}

.row:not(:first-child) {
  border-top: 1px solid var(--color-card-border);
}

.row:focus-visible {
  border-radius: var(--radius-md);
  outline-offset: -2px;
}

.interactive {
  cursor: pointer;
  transition: background-color var(--duration-short);
}

.interactive:active {
  background: var(--color-card-border);
}

.interactive:is(:disabled, :has(:disabled)) {
  opacity: 0.45;
  pointer-events: none;
}

.icon {
  color: var(--color-text-secondary);
}

.destructive,
.destructive .icon {
  color: var(--color-danger);
}

.text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow-wrap: anywhere;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: var(--space-sm);
}

.detail {
  padding: var(--space-xs) var(--space-lg) var(--space-lg);
}

.radio {
  width: 22px;
  height: 22px;
  accent-color: var(--color-accent);
}

.switch {
  flex: none;
  width: 50px;
  height: 30px;
  padding: 3px;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-capsule);
  appearance: none;
  cursor: inherit;
  transition: background-color var(--duration-short);
}

.switch::before {
  content: '';
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--color-text-secondary);
  transition: translate var(--duration-short);
}

.switch:checked {
  border-color: var(--color-accent);
  background: var(--color-accent);
}

.switch:checked::before {
  background: var(--color-on-accent);
  translate: 20px;
}

@media (hover: hover) {
  .interactive:hover {
    background: var(--color-card);
  }
}
