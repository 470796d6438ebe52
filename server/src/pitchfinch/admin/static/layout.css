* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, 'Adwaita Sans', Inter, system-ui,
    sans-serif;
  font-size: 0.9375rem;
  line-height: 1.47;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.21;
}

strong {
  font-weight: 600;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.33;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.muted {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

.section-label {
  color: var(--tint-text, var(--text-muted));
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

.section-label a {
  color: inherit;
  font-weight: inherit;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.skip-link {
  position: fixed;
  inset: 8px auto auto 8px;
  z-index: 1;
}

.shell {
  display: grid;
  grid-template-columns: 14rem minmax(0, 1fr);
}

.sidebar-surface {
  background: var(--card);
  border-right: 1px solid var(--hairline);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100vh;
  padding: 16px;
  overflow-y: auto;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px;
  color: var(--text);
  font-size: 1.0625rem;
  font-weight: 800;
}

.wordmark img {
  width: 30px;
  height: 30px;
}

.sidebar nav {
  display: grid;
  gap: 2px;
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--touch-target);
  padding: 0 12px;
  border-radius: var(--control-radius);
  color: var(--text-secondary);
}

.sidebar a:hover {
  text-decoration: none;
}

.sidebar nav a:hover {
  background: var(--inset);
}

.sidebar nav a[aria-current] {
  background: var(--selection-fill);
  color: var(--selection-text);
}

.account {
  margin-top: auto;
  padding-top: 12px;
  border-top: 1px solid var(--hairline);
}

.account p {
  padding-left: 12px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 80rem;
  padding: 32px 40px 48px;
}

main:focus-visible {
  outline: none;
}

.standalone {
  justify-content: center;
  max-width: 28rem;
  min-height: 100vh;
  margin: auto;
  padding: 20px;
}

.standalone > :is(.wordmark, .muted) {
  align-self: center;
  text-align: center;
}

.page-header,
.card-header,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.page-header,
.card-header {
  justify-content: space-between;
}

.actions:empty {
  display: none;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--column-width, 22rem), 100%), 1fr));
  gap: 20px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

@media (max-width: 56rem) {
  .shell {
    display: block;
  }

  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 4px;
    height: auto;
    padding: 8px 12px;
  }

  .sidebar-surface {
    border-right: 0;
    border-bottom: 1px solid var(--hairline);
  }

  .sidebar nav {
    grid-area: 2 / 1 / 3 / 3;
    grid-template-columns: repeat(auto-fit, minmax(3.5rem, 1fr));
  }

  .sidebar nav a {
    flex-direction: column;
    gap: 2px;
    padding: 8px 0;
    font-size: 0.6875rem;
  }

  .account {
    margin: 0;
    padding: 0;
    border: 0;
  }

  .account p {
    display: none;
  }

  main {
    padding: 20px;
  }
}

@media (max-width: 30rem) {
  :is(.page-header, .card-header) > .actions,
  .actions > * {
    flex-grow: 1;
  }

  .actions form .button {
    width: 100%;
  }
}
