* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  padding: 16px 16px 32px;
  background: linear-gradient(var(--tint), var(--background) 280px);
  color: var(--text);
  font: 500 0.9375rem/1.55 "Plus Jakarta Sans", system-ui, sans-serif;
  overflow-wrap: anywhere;
}

body > * {
  max-width: 36rem;
  margin-inline: auto;
}

main,
.card {
  display: grid;
  gap: 12px;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
}

h2 {
  font-size: 1.125rem;
  font-weight: 800;
  line-height: 1.3;
}

strong,
dt {
  font-weight: 700;
}

a {
  color: var(--green);
  font-weight: 700;
}

ul,
ol {
  display: grid;
  gap: 8px;
  padding-inline-start: 20px;
}

li::marker {
  color: var(--brown);
  font-weight: 800;
}

dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

dd,
.muted {
  color: var(--muted);
}

.brand {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-bottom: 20px;
  font-size: 1.125rem;
  font-weight: 800;
}

.title {
  display: grid;
  gap: 4px;
  margin-bottom: 4px;
}

.eyebrow {
  color: var(--brown);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 12px rgb(0 0 0 / 5%);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentcolor;
}

.level {
  display: flex;
  align-items: center;
  gap: 12px;
}

.level h2 {
  color: var(--tone);
  font-size: 1.25rem;
}

.level .icon {
  width: 56px;
  height: 56px;
  padding: 13px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--tone);
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--brown-tint);
  color: var(--brown);
  font-size: 0.875rem;
  line-height: 20px;
}

.notice.caution {
  background: var(--higher-risk-tint);
  color: var(--higher-risk);
  font-weight: 700;
}

.tally {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 4px 12px;
}

.tally .muted {
  font-size: 0.8125rem;
}

.tally svg {
  width: 100%;
  height: 6px;
  border-radius: 3px;
  background: var(--higher-risk);
  fill: var(--dedicated);
}

.button {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
  text-align: center;
  text-decoration: none;
}

.button:hover,
.button:active {
  filter: brightness(0.94);
}

footer {
  margin-top: 16px;
  color: var(--muted);
  font-size: 0.75rem;
  text-align: center;
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

footer nav a {
  padding: 12px 6px;
  font-size: 0.8125rem;
  text-decoration: none;
}
