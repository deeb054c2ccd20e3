.recording {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  max-width: 880px;
  margin: 0 auto;
}

.recording > .notice {
  min-height: min(50vw, 420px);
}

.stage {
  position: relative;
  width: 100%;
  max-height: max(68svh, 240px);
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border-radius: 18px;
  background: var(--stage);
  box-shadow: var(--shadow);
}

.portrait .stage {
  aspect-ratio: 9 / 16;
}

.square .stage {
  aspect-ratio: 1;
}

.stage > * {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.playback-error {
  display: grid;
  place-content: center;
  gap: 12px;
  background: var(--stage);
  color: white;
}

.details {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px 20px;
  overflow-wrap: anywhere;
}

.details > :first-child {
  flex: 1 1 320px;
}

h1 {
  font-size: clamp(1.25rem, 4vw, 1.625rem);
  font-weight: 600;
  line-height: 1.25;
}

.facts {
  margin-top: 4px;
  color: var(--secondary);
}

.facts bdi {
  color: var(--ink);
  font-weight: 600;
}

.facts > * {
  display: inline-block;
  margin-inline-end: 10px;
}

.pill {
  display: inline-block;
  margin-top: 8px;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--amber-tint);
  color: var(--amber);
  font-size: 0.8125rem;
  font-weight: 600;
}

.actions {
  display: flex;
  gap: 8px;
}

.note {
  padding-top: 16px;
  border-top: 1px solid var(--border);
  color: var(--secondary);
}

.insights,
.insights section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
}

.insights {
  max-height: 75svh;
}

.insights section > p {
  overflow-y: auto;
  padding: 4px;
  line-height: 1.6;
}

.segments {
  display: flex;
  padding: 4px;
  border-radius: 16px;
  background: var(--soft);
}

.segments label {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  border-radius: 12px;
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}

.segments input {
  position: absolute;
  opacity: 0;
}

.segments label:has(:checked) {
  background: white;
  box-shadow: 0 4px 14px rgb(70 96 138 / 12%);
  color: var(--ink);
}

.segments label:has(:focus-visible) {
  outline: 2px solid var(--blue);
}

.moments {
  position: relative;
  overflow-y: auto;
}

.moments button {
  display: flex;
  gap: 12px;
  width: 100%;
  padding: 11px 10px;
  border-radius: 12px;
  outline-offset: -2px;
  text-align: start;
  cursor: pointer;
}

.moments button:hover {
  background: var(--soft);
}

.moments button[aria-current] {
  background: var(--blue-tint);
}

.moments time {
  color: var(--blue);
  font-variant-numeric: tabular-nums;
}

.moments time,
.chapters {
  font-weight: 600;
}

@media (min-width: 960px) {
  .recording:has(.insights) {
    grid-template-columns: minmax(0, 1fr) 380px;
    max-width: none;
  }

  /* As tall as the video and its title, whatever the transcript's length. */
  .insights {
    grid-area: 1 / 2 / span 2;
    max-height: none;
    contain: size;
  }
}
