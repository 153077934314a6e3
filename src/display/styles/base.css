/* These style sheets run on Chromium 53: no grid, flex gap, clamp(), inset or aspect-ratio. */

/* 1rem is 30px at 1080p. A landscape viewport is at least 56rem wide and 36rem high. */
html {
  font-size: 2.7778vh;
  -webkit-text-size-adjust: none;
}

@media (max-aspect-ratio: 14/9) {
  html {
    font-size: 1.7857vw;
  }
}

/* A portrait viewport is at least 36rem wide and 56rem high. */
@media (orientation: portrait) {
  html {
    font-size: 1.7857vh;
  }
}

@media (max-aspect-ratio: 9/14) {
  html {
    font-size: 2.7778vw;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font-family: var(--textFont);
  line-height: 1.35;
  overflow-wrap: break-word;
  cursor: none;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

body.has-cursor {
  cursor: default;
}

h1,
h2 {
  font-weight: 800;
}

ol,
ul {
  list-style: none;
}

.truncated {
  display: block;
  min-width: 0;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip: rect(0, 0, 0, 0);
  white-space: pre;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
  }
}
