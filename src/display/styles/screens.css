.headline {
  font-size: 3.6rem;
  letter-spacing: -0.025em;
  line-height: 1.12;
}

.headline-detail {
  display: block;
  margin-top: 0.3rem;
  color: var(--accent);
  font-size: 2.3rem;
  letter-spacing: -0.015em;
}

.steps {
  margin-top: 2rem;
}

.step {
  display: flex;
  align-items: center;
  margin-top: 1.1rem;
  font-size: 1.35rem;
}

.step-number {
  flex: none;
  width: 2.6rem;
  margin-right: 1rem;
  border-radius: 50%;
  background: var(--accentTint);
  color: var(--accent);
  font-weight: 800;
  line-height: 2.6rem;
  text-align: center;
}

.step-text {
  min-width: 0;
}

.step-text bdi {
  color: var(--accent);
  font-weight: 800;
}

.members {
  margin-top: 2rem;
}

.member-list {
  display: flex;
  flex-wrap: wrap;
}

.member {
  max-width: 48.5%;
  margin: 0.6rem 1.5% 0 0;
  font-size: 1.2rem;
  animation: fade-in var(--transitionDuration);
}

.member-dot {
  flex: none;
  width: 0.75rem;
  height: 0.75rem;
  margin-right: 0.55rem;
  border-radius: 50%;
}

.singer-heading {
  font-size: 2rem;
}

.singer-name {
  display: block;
  margin-top: 0.5rem;
  letter-spacing: -0.03em;
  line-height: 1.15;
  text-align: left;
}

.song-title,
.instruction {
  margin-top: 0.6rem;
  font-size: 1.6rem;
  font-weight: 400;
}

.song-title {
  display: -webkit-box;
  overflow: hidden;
  text-align: left;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.later {
  width: 100%;
}

.later-header {
  display: flex;
  justify-content: space-between;
  margin-bottom: 0.6rem;
}

.later-list {
  display: flex;
}

.later-entry {
  width: 32.4%;
  padding: 0.7rem 1.1rem 0.8rem;
}

.later-entry + .later-entry {
  margin-left: 1.4%;
}

.later-singer {
  font-size: 1.35rem;
  font-weight: 800;
}

.later-empty {
  padding: 1.2rem 1.4rem;
  font-size: 1.25rem;
}

.statistics {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin-top: 0.8rem;
}

.statistic {
  position: relative;
  width: calc(64% - 0.35rem);
  margin-top: 0.7rem;
  padding: 0.8rem 1.2rem 0.8rem 4.8rem;
  font-size: 2rem;
}

.statistic:first-child {
  width: calc(36% - 0.35rem);
}

.statistic.is-wide {
  width: 100%;
  font-size: 1.7rem;
}

.statistic-icon {
  position: absolute;
  top: calc(50% - 1.1rem);
  left: 1.3rem;
  width: 2.2rem;
  height: 2.2rem;
  color: var(--accent);
}

.statistic-value {
  font-weight: 800;
}

.statistic-score {
  margin-right: 0.3em;
  color: var(--accent);
}
