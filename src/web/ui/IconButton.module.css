.button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  border-radius: 50%;
}

.plain {
  color: var(--color-text);
}

.filled {
  background: var(--color-card-border);
  color: var(--color-text);
}

.tinted {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.white {
  background: var(--color-white);
  color: var(--color-background);
}

.white svg {
  fill: currentColor;
}

@media (hover: hover) {
  .button:hover:not([aria-disabled='true']) {
    background-image: linear-gradient(var(--color-card-border), var(--color-card-border));
  }
}
