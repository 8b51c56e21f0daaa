@font-face {
  font-family: Nunito;
  font-weight: 200 1000;
  font-display: swap;
  src: url("nunito.woff2") format("woff2");
}

:root {
  color-scheme: light dark;
  --background: #faf7f2;
  --surface: #ffffff;
  --text: #1f2d2c;
  --text-secondary: #5b6b69;
  --primary: #0a7671;
  --primary-container: #ddf3f0;
  --error: #b83a2e;
  --on-error: #ffffff;
  --error-container: #fde8e4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1817;
    --surface: #192625;
    --text: #f1f6f5;
    --text-secondary: #9fb2af;
    --primary: #4fd8ce;
    --primary-container: #143835;
    --error: #ff9c8f;
    --on-error: #43221e;
    --error-container: #43221e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    600 1rem/1.45 Nunito,
    system-ui,
    sans-serif;
}

main {
  display: grid;
  gap: 12px;
  max-width: 460px;
  margin: auto;
  padding: 32px 20px 48px;
}
header {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin-bottom: 8px;
  text-align: center;
}
header img {
  padding: 12px;
  border-radius: 50%;
  background: var(--primary-container);
}
h1 {
  font-size: 1.875rem;
  font-weight: 900;
  line-height: 1.2;
}
h2 {
  font-size: 1rem;
  font-weight: 800;
}
p,
ul {
  color: var(--text-secondary);
}
ul {
  padding-left: 20px;
}

.brand {
  color: var(--primary);
  font-weight: 800;
}
.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 24px;
  background: var(--surface);
}
.field {
  display: grid;
  gap: 4px;
  font-weight: 800;
}

.field input {
  width: 100%;
  height: 56px;
  padding: 0 16px;
  border: 1px solid var(--text-secondary);
  border-radius: 16px;
  background: var(--background);
  color: inherit;
  font: inherit;
  font-weight: 600;
}

.confirmation {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
}
.confirmation input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--primary);
}
.error {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--error-container);
  color: var(--error);
}
.note {
  padding: 0 16px;
  font-size: 0.875rem;
  text-align: center;
}

button {
  min-height: 56px;
  border: 0;
  border-radius: 28px;
  background: var(--error);
  color: var(--on-error);
  font: inherit;
  font-weight: 800;
  cursor: pointer;
}

button:active {
  opacity: 0.85;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
