:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --card: #ffffff;
  --hairline: #e2e8f0;
  --text: #0f172a;
  --secondary: #475569;
  --primary: #2563eb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --card: #1e293b;
    --hairline: #334155;
    --text: #f8fafc;
    --secondary: #cbd5e1;
    --primary: #60a5fa;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 20px 20px 32px;
  background: var(--background);
  color: var(--secondary);
  font:
    0.9375rem/1.47 system-ui,
    sans-serif;
}

h1,
h2,
strong {
  color: var(--text);
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 24px;
}

header strong {
  font-size: 1.125rem;
  font-weight: 800;
}

.logo svg {
  display: block;
  width: 36px;
  height: 36px;
  border-radius: 10px;
}

nav {
  display: flex;
  gap: 16px;
  margin-left: auto;
}

nav a {
  color: var(--primary);
  font-weight: 600;
  line-height: 44px;
  text-decoration: none;
}

.label {
  margin: 0;
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

h1 {
  margin: 4px 0 8px;
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
}

section {
  margin-top: 16px;
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 20px;
  background: var(--card);
}

h2 {
  margin: 0;
  font-size: 1.125rem;
}

section p,
ul,
li {
  margin: 8px 0 0;
}

ul {
  padding-left: 20px;
}
