.toastRegion {
  position: fixed;
  inset: max(var(--space-md), env(safe-area-inset-top)) var(--space-gutter) auto;
  z-index: 10;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  max-width: 440px;
  min-height: var(--size-button);
  padding: var(--space-sm) var(--space-gutter) var(--space-sm) var(--space-lg);
  border: 1px solid var(--color-card-border-top);
  border-radius: var(--radius-lg);
  background: color-mix(in srgb, var(--color-text) 10%, var(--color-raised));
  box-shadow: 0 8px 32px var(--color-scrim);
  font-size: var(--text-small);
  font-weight: var(--weight-bold);
  animation: slide-in var(--duration-long) cubic-bezier(0.2, 0.8, 0.2, 1);
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 -100%;
  }
}
