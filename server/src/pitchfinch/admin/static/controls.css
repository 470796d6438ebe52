.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.6;
}

.button,
::file-selector-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 16px;
  border: 1px solid var(--hairline);
  border-radius: var(--control-radius);
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  overflow-wrap: normal;
  cursor: pointer;
}

.button:hover {
  background: var(--inset);
  text-decoration: none;
}

.button:active {
  scale: 0.98;
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

.button.plain {
  min-height: var(--touch-target);
  padding: 0 12px;
  border-color: transparent;
  color: var(--text-secondary);
}

.button.danger {
  --primary: var(--danger);
  color: var(--danger);
}

.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}

.button.primary:hover {
  background: color-mix(in srgb, var(--primary) 88%, var(--text));
}

[aria-busy='true'] button.button::before {
  content: '';
  width: 1rem;
  height: 1rem;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

[aria-busy='true'] button.button .icon {
  display: none;
}

@media (prefers-reduced-motion: no-preference) {
  [aria-busy='true'] button.button::before {
    animation: rotate 0.8s linear infinite;
  }
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}

input,
select,
textarea {
  min-width: 0;
  min-height: var(--control-height);
  padding: 10px 14px;
  border: 1px solid var(--input-border);
  border-radius: var(--control-radius);
  background-color: var(--card);
  color: var(--text);
  font: inherit;
}

:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}

::placeholder {
  color: var(--text-muted);
}

textarea {
  resize: vertical;
}

/* Two gradients draw the chevron, which then follows the color scheme. */
select {
  --stroke: transparent 40%, var(--text-muted) 42% 58%, transparent 60%;
  padding-right: 40px;
  appearance: none;
  background-image: linear-gradient(45deg, var(--stroke)), linear-gradient(135deg, var(--stroke));
  background-position:
    right 21px center,
    right 15px center;
  background-repeat: no-repeat;
  background-size: 6px 6px;
}

input[type='file'] {
  padding: 16px;
  border-style: dashed;
  background: var(--inset);
  color: var(--text-secondary);
}

::file-selector-button {
  min-height: var(--touch-target);
  margin-right: 12px;
}

[aria-invalid='true'] {
  --primary: var(--danger);
  border-color: var(--danger);
}

.editor {
  --column-width: 15rem;
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 44rem;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--touch-target);
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 1.25rem;
  min-height: 1.25rem;
  accent-color: var(--primary);
}

.checkbox input:focus-visible {
  outline-offset: 2px;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.filters > * {
  flex: 1 1 auto;
}

.filters .search-box {
  position: relative;
  display: flex;
  flex: 100 1 11rem;
  align-items: center;
}

.search-box .icon {
  position: absolute;
  left: 14px;
  color: var(--text-muted);
}

.search-box input {
  width: 100%;
  padding-left: 2.75rem;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  align-self: start;
  padding: 3px;
  border-radius: var(--control-radius);
  background: var(--track);
}

.segments a {
  display: grid;
  flex: auto;
  place-items: center;
  min-height: var(--touch-target);
  padding: 0 16px;
  border-radius: 11px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.segments a[aria-current] {
  background: var(--card);
  color: var(--text);
}

@media (max-width: 30rem) {
  ::file-selector-button {
    display: block;
    width: 100%;
    margin-bottom: 8px;
  }
}
