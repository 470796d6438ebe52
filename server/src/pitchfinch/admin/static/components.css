.card {
  padding: 20px;
  border: 1px solid var(--hairline);
  border-radius: var(--card-radius);
  background: var(--card);
  box-shadow: var(--card-shadow);
}

.card-footer {
  margin-top: auto;
}

.pill {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: 11px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--control-radius);
  font-size: 0.875rem;
  font-weight: 500;
}

.pill,
.avatar,
.banner {
  background: var(--tint-fill);
  color: var(--tint-text);
}

.identity {
  display: inline-flex;
  align-items: center;
  gap: 12px;
  color: var(--text);
}

.identity:hover {
  text-decoration: none;
}

.identity:hover strong {
  text-decoration: underline;
}

.statistics {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.statistic {
  display: flex;
  flex: 1 1 8rem;
  flex-direction: column;
  padding: 16px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

a.statistic:hover,
.statistic[aria-current] {
  border-color: var(--tint-text);
  text-decoration: none;
}

.statistic[aria-current] {
  box-shadow: 0 0 0 1px var(--tint-text);
}

.statistic strong {
  color: var(--tint-text);
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.21;
  white-space: nowrap;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 20px;
  text-align: center;
}

.empty-state .avatar {
  width: 3.5rem;
  height: 3.5rem;
  margin-bottom: 8px;
  border-radius: var(--card-radius);
}

.empty-state .avatar .icon {
  scale: 1.3;
}

.empty-state p {
  max-width: 28rem;
}

.empty-state p,
.prose,
dialog p {
  color: var(--text-secondary);
}

.prose {
  white-space: pre-line;
}

.empty-state .actions {
  justify-content: center;
  margin-top: 12px;
}

.inset {
  display: grid;
  align-content: start;
  gap: 4px;
  padding: 12px 16px;
  border-radius: var(--control-radius);
  background: var(--inset);
}

.error-list {
  padding-left: 20px;
  color: var(--danger);
  font-size: 0.875rem;
}

.details {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
}

.details dt {
  margin-bottom: 4px;
}

.category-bars {
  margin-top: 8px;
}

.category-bars a {
  display: grid;
  grid-template-columns: 5rem 1fr 3.75rem;
  align-items: center;
  gap: 12px;
  min-height: var(--touch-target);
  color: var(--text);
}

.category-bars strong {
  text-align: right;
}

progress {
  width: 100%;
  height: 10px;
  overflow: hidden;
  border: 0;
  border-radius: 999px;
  appearance: none;
  background: var(--tint-fill);
}

::-webkit-progress-bar {
  background: transparent;
}

::-webkit-progress-value {
  border-radius: 999px;
  background: var(--tint-text);
}

::-moz-progress-bar {
  border-radius: 999px;
  background: var(--tint-text);
}

.sparks:has(.spark) {
  grid-template-columns: repeat(auto-fill, minmax(min(22rem, 100%), 1fr));
}

.spark .inset {
  flex: 1;
}

.spark > .actions {
  justify-content: end;
}

dialog {
  width: min(28rem, 100vw - 40px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--hairline);
  border-radius: var(--sheet-radius);
  background: var(--card);
  color: var(--text);
}

dialog::backdrop {
  background: var(--backdrop);
}

dialog p {
  margin: 8px 0 24px;
}

dialog .actions,
.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 12px;
}

.pagination .muted {
  margin-right: auto;
}
