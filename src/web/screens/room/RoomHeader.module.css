.text {
  flex: 1;
  min-width: 0;
}

.title {
  font-size: var(--text-subtitle);
  line-height: 1.45;
}

.status {
  color: var(--color-text-secondary);
  font-size: var(--text-caption);
}

.indicator {
  display: inline-block;
  width: var(--space-sm);
  height: var(--space-sm);
  margin-inline-end: 6px;
  border-radius: 50%;
}
