:root {
  --ground: #e8eef7;
  --card: #fff;
  --text: #0f172a;
  --muted: #526177;
  --line: #d5deea;
  --accent: #2563eb;
  --on-accent: #fff;
  --tint: #eff4fb;
  --semi: Inter_600SemiBold, system-ui, sans-serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #080d1a;
    --card: #172136;
    --text: #f8fafc;
    --muted: #9fb0c7;
    --line: #334155;
    --accent: #60a5fa;
    --on-accent: #0f172a;
    --tint: #212e47;
  }
  .yard img {
    filter: invert(1) hue-rotate(180deg) brightness(1.15) contrast(0.85);
  }
}
body {
  margin: 0;
  background: var(--ground);
}

/* On a narrow window the app fills it, and the panel follows below. */
#phone {
  position: relative;
  height: 100vh;
  overflow: clip;
}
#panel {
  display: grid;
  gap: 14px;
  padding: 16px;
  color: var(--text);
  font: 14px/1.45 Inter_400Regular, system-ui, sans-serif;
}
.columns,
.columns > div {
  display: flex;
  flex-direction: column;
  gap: 14px;
  min-width: 0;
  min-height: 0;
}
@media (min-width: 900px) {
  body {
    display: flex;
    justify-content: center;
    align-items: center;
    gap: 32px;
    min-height: 100vh;
    padding: 0 24px;
  }
  #phone {
    flex: none;
    width: 390px;
    height: clamp(568px, 100vh - 56px, 800px);
    border: 10px solid #111827;
    border-radius: 38px;
    box-shadow: 0 0 0 1px #475569, 0 24px 60px #0f172a40;
  }
  #panel {
    flex: 0 1 760px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
    padding: 4px;
  }
}
@media (min-width: 1150px) {
  .columns {
    flex-direction: row;
  }
  .columns > div {
    flex: 1;
  }
}

#panel :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
}
#panel :is(h1, h2, b, mark, button, select) {
  font-family: var(--semi);
  font-weight: 400;
}
#panel h1 {
  font-size: 26px;
  letter-spacing: -0.02em;
}
#panel header p,
#panel :is(time, small, h2) {
  color: var(--muted);
}
#panel :is(h2, mark) {
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
#panel mark {
  margin-right: 4px;
  padding: 3px 8px;
  border-radius: 10px;
  background: #fed7aa;
  color: #7c2d12;
}
#panel section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px;
  border-radius: 16px;
  background: var(--card);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.buttons > * {
  flex: 1 1 auto;
}
#panel :is(button, select) {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 5px;
  height: 36px;
  padding: 0 9px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--tint);
  color: var(--text);
  font-size: 12.5px;
  white-space: nowrap;
  cursor: pointer;
}
#panel button:hover {
  border-color: var(--accent);
}
#panel button:active {
  opacity: 0.7;
}
#panel button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.guide {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  min-height: 44px;
  padding: 10px 10px 10px 18px;
  border-radius: 16px;
  background: #1e3a8a;
  color: #fff;
  font-size: 15px;
}
.guide p {
  flex: 1 1 220px;
}
#panel .guide button {
  height: 44px;
  padding: 0 18px;
  background: #fff;
  color: #1e3a8a;
  font-size: 15px;
}

.yard {
  position: relative;
  align-self: center;
  width: min(100%, 345px);
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 12px;
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.yard > :is(img, svg) {
  position: absolute;
  width: 100%;
  height: 100%;
  fill: #2563eb22;
  stroke: var(--accent);
  stroke-width: 0.7;
}
.yard small {
  position: absolute;
  bottom: 8px;
  left: 8px;
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--card);
}
.pet {
  position: absolute;
  display: grid;
  place-items: center;
  width: 34px;
  height: 34px;
  margin: -20px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #92400e;
  color: #fff;
  box-shadow: 0 2px 6px #0005;
}
.pet:not(.nap) {
  transition: left 1s linear, top 1s linear;
}
.pet i {
  position: absolute;
  inset: -3px;
  border: 3px solid #f97316;
  border-radius: 50%;
  animation: ripple 1.2s ease-out both;
}
.pet i.shock {
  border-color: #dc2626;
}
@keyframes ripple {
  to {
    opacity: 0;
    transform: scale(3);
  }
}

.feed {
  flex: 1 1 0;
  min-height: 120px;
}
.feed ul {
  flex: 1 1 0;
  overflow-y: auto;
}
.feed ul:empty::before {
  content: 'Nothing yet.';
  color: var(--muted);
}
.feed li {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  padding: 5px 0;
  overflow-wrap: anywhere;
}
.feed li + li {
  border-top: 1px solid var(--line);
}
.feed small {
  display: block;
}
.feed time {
  flex: none;
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}
#panel .standing {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--tint);
  font-size: 12.5px;
}
.stimuli b {
  margin-right: 4px;
  padding: 3px 8px;
  border-radius: 10px;
  background: #dbeafe;
  color: #1e40af;
  font-size: 12px;
}
.stimuli .vibration {
  background: #fed7aa;
  color: #7c2d12;
}
.stimuli .shock {
  background: #b91c1c;
  color: #fff;
}
