.state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  padding: var(--space-gutter);
  text-align: center;
}

.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 13%, transparent);
  color: var(--color-accent);
}

.errorIcon {
  color: var(--color-danger);
}

.message {
  max-width: 20rem;
  color: var(--color-text-secondary);
  text-wrap: balance;
}

/* The delay keeps the spinner from flashing during a fast load. */
.loading {
  color: var(--color-accent);
  animation: fade-in var(--duration-short) var(--duration-long) backwards;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (max-height: 620px) {
  .icon {
    display: none;
  }
}
