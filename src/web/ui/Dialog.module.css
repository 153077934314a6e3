.dialog {
  flex-direction: column;
  padding: 0;
  border: 1px solid var(--color-card-border);
  border-top-color: var(--color-card-border-top);
  background: var(--color-panel);
  color: inherit;
  box-shadow: 0 24px 80px var(--color-scrim);
}

.dialog[open] {
  display: flex;
  animation: slide-in var(--duration-long) cubic-bezier(0.2, 0.8, 0.2, 1);
}

.dialog::backdrop {
  background: var(--color-scrim);
  animation: fade-in var(--duration-long);
}

html:has(.dialog[open]) {
  overflow: hidden;
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 var(--space-xl);
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
