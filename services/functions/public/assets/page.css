:root {
  --ink: #17191c;
  --secondary: #59616d;
  --blue: #146cc0;
  --blue-tint: #e4f5ff;
  --amber: #916318;
  --amber-tint: #fff6d8;
  --red: #c43636;
  --red-tint: #fff0f0;
  --soft: #eef5fc;
  --border: #dde8f4;
  --field-border: #7f91a6;
  --stage: #0d0f12;
  --shadow: 0 18px 52px rgb(70 96 138 / 12%);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--blue);
  outline-offset: 2px;
}

html {
  min-height: 100%;
  background:
    linear-gradient(135deg, #fffcf7, #f7fcff 38%, #eff8ff 68%, rgb(255 248 220 / 62%)), #f7fbff;
}

body {
  max-width: 1240px;
  margin: 0 auto;
  padding: 0 20px 40px;
  color: var(--ink);
  font:
    0.9375rem/1.5 system-ui,
    sans-serif;
}

button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
  min-height: 76px;
  padding: 16px 0;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: clamp(0.875rem, 4.5vw, 1.25rem);
  font-weight: 700;
}

.brand img {
  width: 1.8em;
  height: 1.8em;
}

.card {
  padding: 16px;
  border: 1px solid white;
  border-radius: 18px;
  background: rgb(255 255 255 / 58%);
  box-shadow: var(--shadow);
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 clamp(10px, 3.5vw, 16px);
  border: 1px solid var(--border);
  border-radius: 14px;
  background: white;
  color: var(--blue);
  font-size: clamp(0.8125rem, 4vw, 0.9375rem);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.97);
}

.button:active {
  filter: brightness(0.92);
}

.button.primary,
.button[aria-pressed='true'] {
  border-color: var(--blue);
  background: var(--blue);
  color: white;
}

.narrow {
  max-width: 440px;
  margin: 10vh auto 0;
}

.notice {
  display: grid;
  place-content: center stretch;
  justify-items: center;
  gap: 8px;
  padding: 36px 24px;
  text-align: center;
  text-wrap: balance;
}

.notice h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}

.notice > p {
  max-width: 24em;
  color: var(--secondary);
}

.tile {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: 10px;
  border-radius: 22px;
  background: var(--blue-tint);
  color: var(--blue);
}

.tile.alert {
  background: var(--red-tint);
  color: var(--red);
}

.tile svg {
  width: 32px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.9;
}

@media (prefers-reduced-motion: no-preference) {
  .tile.spinner svg {
    animation: spin 1.1s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

form {
  display: grid;
  gap: 6px;
  width: 100%;
  margin-top: 12px;
  text-align: start;
}

form label {
  font-weight: 600;
}

form input {
  width: 100%;
  height: 52px;
  padding: 0 14px;
  border: 1px solid var(--field-border);
  border-radius: 14px;
  outline-offset: -1px;
  background: white;
  font-size: 1rem;
}

form input[aria-invalid] {
  border-color: var(--red);
  outline-color: var(--red);
}

form .error {
  color: var(--red);
}

form .button {
  min-height: 52px;
  margin-top: 8px;
}
