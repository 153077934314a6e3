.qrCode {
  align-self: center;
  width: clamp(140px, 30dvh, 240px);
}

.code {
  color: var(--color-accent);
  font-size: var(--text-display);
  letter-spacing: 0.08em;
}

.code,
.link {
  -webkit-user-select: all;
  user-select: all;
}
