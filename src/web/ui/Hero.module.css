.hero {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-sm);
  padding-block: var(--space-sm);
  text-align: center;
  text-wrap: balance;
}

.hero :is(h1, h2) {
  font-size: var(--text-title);
}

.hero p {
  color: var(--color-text-secondary);
}

@media (max-height: 620px) {
  .hero {
    padding-block: 0;
  }

  .hero img {
    display: none;
  }
}
