/* The font size of a code card is a tenth of its QR code's side. */
.code-card {
  flex: none;
  box-sizing: content-box;
  width: 10em;
  padding: 0.8em;
  border-radius: 1.2em;
  text-align: center;
}

.code-card.is-large {
  font-size: 1.8rem;
}

.code-card.is-medium {
  font-size: 1.38rem;
}

.code-card.is-small {
  font-size: 1rem;
}

.code-card-title {
  margin-bottom: 0.6em;
  font-weight: 800;
  line-height: 1.2;
}

.qr-code {
  display: block;
  width: 10em;
  height: 10em;
  border-radius: 0.5em;
  background: var(--text);
}

.code {
  display: block;
  margin-top: 0.45em;
  font-family: var(--monoFont);
  font-size: 1.45em;
  font-weight: 600;
  line-height: 1.2;
  white-space: nowrap;
}

.code.is-room-code {
  color: var(--accent);
  font-size: 1.6em;
  letter-spacing: 0.1em;
}

.dot-ring {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: 3em;
  height: 3em;
}

.dot-ring.is-small {
  width: 2.2em;
  height: 2.2em;
  font-size: 3.4rem;
}

.dot-ring.is-large {
  font-size: 7rem;
}

.dot-ring-dots {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

.dot-ring-number {
  font-family: var(--monoFont);
  font-weight: 600;
  line-height: 1;
}

.dot-ring-icon {
  width: 1em;
  height: 1em;
  fill: currentColor;
  stroke: none;
}

.score {
  font-size: 8rem;
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 1;
}

.no-ratings {
  width: 14rem;
  margin-bottom: 0.8rem;
  font-size: 2.4rem;
  font-weight: 800;
  line-height: 1.15;
  text-align: center;
}

.stars {
  display: flex;
}

.star {
  position: relative;
  margin: 0 0.1rem;
  color: var(--cardBorderTop);
}

.star svg {
  display: block;
  width: 2.1rem;
  height: 2.1rem;
  fill: currentColor;
  stroke: none;
}

.star-fill {
  position: absolute;
  top: 0;
  left: 0;
  overflow: hidden;
  color: var(--accent);
}
