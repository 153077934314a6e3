.page {
  --column-width: 520px;

  height: 100dvh;
  padding: max(var(--space-sm), env(safe-area-inset-top))
    max(var(--space-md), (100% - var(--column-width)) / 2) 0;
  scroll-padding-block: calc(var(--size-header) + var(--space-xl)) var(--space-xl);
}

.title {
  flex: 1;
  font-size: var(--text-subtitle);
  line-height: 1.5;
  text-align: center;
}

.headerAction {
  display: flex;
  min-width: var(--size-touch-target);
}

.main {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  gap: var(--space-gutter);
  padding: var(--space-gutter) var(--space-sm) max(var(--space-gutter), env(safe-area-inset-bottom));
}

.banner {
  position: sticky;
  bottom: max(var(--space-sm), env(safe-area-inset-bottom));
  flex: none;
  overflow: hidden;
  border-radius: var(--space-md);
}

@media (max-width: 359px) {
  .main {
    padding-inline: 0;
  }
}

@media (min-width: 700px) and (min-height: 621px) {
  .page {
    padding-top: var(--space-gutter);
  }
}
