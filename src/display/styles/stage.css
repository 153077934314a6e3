.stage,
.player,
.frame,
.frame-glow {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

.stage {
  position: fixed;
  overflow: hidden;
  background: radial-gradient(60% 80% at 100% 110%, var(--glowTeal), transparent);
}

.player {
  visibility: hidden;
  background: var(--black);
}

.player.is-visible {
  visibility: visible;
}

.player iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.stage.has-notice {
  background: radial-gradient(75% 110% at 10% -5%, var(--glowAmber), transparent);
}

/* YouTube's policies require a player of at least 200 by 200 px. */
.has-notice .player {
  top: 20%;
  left: 5%;
  width: 60%;
  min-width: 200px;
  height: 60%;
  min-height: 200px;
  box-shadow: 0 0 0 1px var(--cardBorderTop);
}

.player-header {
  position: absolute;
  top: 5%;
  left: 5%;
  width: 60%;
}

.player-caption {
  position: absolute;
  top: 83%;
  left: 5%;
  width: 60%;
}

.player-singer {
  font-size: 1.7rem;
  font-weight: 800;
}

@media (max-height: 333px), (orientation: portrait) {
  .has-notice .player {
    top: 5%;
    height: 90%;
  }

  .player-header,
  .player-caption {
    display: none;
  }
}

.has-notice .frame {
  box-shadow: 0 0 0 2px var(--cardBorderTop);
  transform: translateX(-15%) scale(0.6);
}

.notice {
  position: absolute;
  top: 5%;
  right: 5%;
  bottom: 5%;
  display: flex;
  align-items: center;
  width: 26.5%;
  animation: fade-in var(--transitionDuration);
}

.frame {
  display: flex;
  flex-direction: column;
  padding: 5vh 5vw;
}

.frame-glow {
  z-index: -1;
  background: radial-gradient(75% 110% at 10% -5%, currentColor, transparent);
  color: var(--accent);
  opacity: 0.2;
}

.frame-header,
.frame-footer {
  display: flex;
  flex: none;
  align-items: center;
  min-height: 2.6rem;
}

.frame-mark {
  flex: none;
  width: 2.6rem;
  height: 2.6rem;
  margin-right: 0.8rem;
}

.frame-name {
  font-size: 1.5rem;
  font-weight: 800;
}

.frame-status {
  display: flex;
  flex: none;
  margin-left: auto;
}

.frame-status .chip {
  max-width: 22rem;
  margin-left: 0.8rem;
}

.frame-body {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: 0;
  animation: fade-in var(--transitionDuration);
}

.frame-body > * + * {
  margin-left: 2.6rem;
}

.main-column {
  flex: 1;
  min-width: 0;
}

@media (orientation: portrait) {
  .has-notice .player {
    width: 90%;
    height: 45%;
  }

  .has-notice .frame {
    transform: translateY(-22%) scale(0.45);
  }

  .notice {
    top: 53%;
    width: 90%;
  }

  .frame-body {
    flex-direction: column;
  }

  .frame-body > * + * {
    margin: 2rem 0 0;
  }

  .main-column {
    flex: none;
    width: 100%;
  }
}
