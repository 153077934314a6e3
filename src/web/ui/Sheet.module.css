.sheet {
  width: 100%;
  max-width: 480px;
  max-height: calc(100dvh - var(--space-gutter));
  margin: auto auto 0;
  border-radius: var(--radius-lg) var(--radius-lg) 0 0;
}

.header {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-lg) var(--space-lg) var(--space-sm) var(--space-gutter);
}

.title {
  flex: 1;
  font-size: var(--text-subtitle);
}

.body {
  min-height: 0;
  padding: var(--space-xs) var(--space-gutter) max(var(--space-gutter), env(safe-area-inset-bottom));
  overflow-y: auto;
  overscroll-behavior: contain;
}

@media (min-width: 700px) {
  .sheet {
    margin: auto;
    border-radius: var(--radius-lg);
  }
}
