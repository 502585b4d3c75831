/* The palette's variables come from designTokens.ts, and --brand and --on-brand from the theme. */
:root {
  --shadow: 0 2px 10px rgb(34 27 46 / 6%);
  --divider: 1px solid rgb(34 27 46 / 8%);
  --button: var(--primary);
  --on-button: var(--card);
}
*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}
html {
  -webkit-text-size-adjust: 100%;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    500 1rem/1.45 Nunito,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3 {
  font-weight: 800;
  line-height: 1.25;
}
h1 {
  font-size: 1.625rem;
  text-wrap: balance;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
:is(h1, h2, h3) + .muted {
  margin-top: 4px;
}
strong {
  font-weight: 700;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
[hidden],
.stack:empty {
  display: none !important;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.muted,
.hint {
  color: var(--text-muted);
}
.hint {
  font-size: 0.875rem;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
