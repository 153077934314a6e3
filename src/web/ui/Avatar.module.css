.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  color: var(--color-on-accent);
  font-size: var(--text-subtitle);
  font-weight: var(--weight-bold);
  text-transform: uppercase;
}
