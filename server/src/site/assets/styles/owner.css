.wordmark {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 0.4em;
  min-height: 44px;
  color: var(--card);
  font-size: clamp(1.125rem, 5vw, 1.3125rem);
  font-weight: 800;
  text-decoration: none;
}
.wordmark .icon {
  width: 1.6em;
  height: 1.6em;
  padding: 0.25em;
  border-radius: 0.45em;
  background: var(--card);
  color: var(--primary);
}
.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 10px max(16px, 50% - 36rem);
  background: var(--primary);
}
.top-bar-actions {
  display: flex;
  margin-right: -8px;
}
.top-bar .button-text {
  color: var(--card);
}
:is(.top-bar, .centered-header) :focus-visible {
  outline-color: var(--card);
}

.centered-header {
  padding: clamp(24px, 9vh, 96px) 16px 96px;
  background: var(--primary);
  text-align: center;
}
.centered-header .wordmark {
  font-size: 1.625rem;
}
.centered-main {
  width: min(28rem, 100% - 24px);
  margin: -64px auto 40px;
  padding: clamp(20px, 5vw, 32px);
}
.centered-main .actions {
  justify-content: space-between;
  gap: 0;
}
.code-input {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: 0.3em;
  text-align: center;
}

.owner-shell {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px 32px;
  max-width: 74rem;
  margin-inline: auto;
  padding: 16px 16px 64px;
}
.owner-navigation {
  display: grid;
  align-content: start;
  gap: 12px;
}
.owner-navigation :is(.brand-monogram, .brand-logo) {
  background: var(--brand);
  color: var(--on-brand);
  box-shadow: var(--shadow);
}
.owner-navigation ul {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(4.25rem, 1fr));
  row-gap: 4px;
  padding: 6px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--shadow);
}
.owner-navigation a {
  display: flex;
  flex-direction: column;
  align-items: center;
  height: 100%;
  padding-block: 6px;
  border-radius: 12px;
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.owner-navigation a:hover {
  background: var(--page);
}
.owner-navigation a[aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}
.page-header > :first-child {
  flex: 1 1 16rem;
}

/* A main column, and a narrower one beside it where there is room. */
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px 24px;
}

.narrow {
  max-width: 40rem;
}
.account-main {
  max-width: 36rem;
  margin-inline: auto;
  padding: clamp(20px, 4vw, 40px) 16px 64px;
}
.account-main:has(.columns) {
  max-width: 62rem;
}
.page-header .button {
  flex: auto;
  padding-inline: 16px;
}
.page-header .facts {
  margin-top: 8px;
}

@media (min-width: 52rem) {
  .owner-shell {
    grid-template-columns: 13.5rem minmax(0, 1fr);
    padding-top: 32px;
  }
  .owner-navigation {
    gap: 20px;
  }
  .owner-navigation ul {
    grid-template-columns: 1fr;
  }
  .owner-navigation a {
    flex-direction: row;
    gap: 12px;
    padding: 12px;
    font-size: 1rem;
    text-align: left;
  }
}
@media (min-width: 68rem) {
  /* Aligns a button with the inputs beside it, below their labels. */
  .field-row > .button {
    align-self: start;
    margin-top: calc(1lh + 6px);
  }
  .columns {
    grid-template-columns: minmax(0, 1fr) 20rem;
  }
}
