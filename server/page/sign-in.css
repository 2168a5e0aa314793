:root {
  color-scheme: light dark;
  --page: #ffffff;
  --card: #f5f5f5;
  --line: #8a8a8a;
  --ink: #171717;
  --muted: #626262;
  --danger: #c21f1f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #121212;
    --card: #1e1e1e;
    --ink: #f5f5f5;
    --muted: #a6a6a6;
    --danger: #ff8a80;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
p:empty {
  display: none !important;
}
body {
  max-width: 480px;
  margin: auto;
  padding: 32px 20px;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.4 system-ui,
    sans-serif;
}
body,
section,
form {
  display: grid;
  gap: 10px;
}
h1 {
  font-size: 1.9rem;
}
h2 {
  margin-top: 22px;
  font-size: 1.05rem;
}
p,
label {
  color: var(--muted);
}
label {
  margin-top: 6px;
  font-size: 0.9rem;
}
[role='alert'] {
  color: var(--danger);
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
button,
input,
a {
  width: 100%;
  min-height: 48px;
  padding: 13px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button,
a {
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
input {
  border: 1px solid var(--line);
  background: none;
  font-family: ui-monospace, monospace;
}
.primary,
#new-passkey[hidden] + button {
  background: var(--ink);
  color: var(--page);
}
button:active,
button:disabled,
a:active {
  opacity: 0.6;
}
