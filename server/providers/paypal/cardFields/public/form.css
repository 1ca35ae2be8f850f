/* A browser paints a frame opaque when its colour scheme differs from the page's. */
body {
  color-scheme: normal;
}

[hidden] {
  display: none;
}

h1 + p {
  margin: 0 0 20px;
}

form {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(7em, 40%), 1fr));
  gap: 16px 12px;
}

[data-type='name'],
[data-type='number'],
form button {
  grid-column: 1 / -1;
}

.field-label {
  font-weight: 600;
}

.field-frame {
  height: 52px;
  margin-top: 4px;
  border-radius: 14px;
}

.field-frame:empty {
  background: var(--tint);
}

.field-frame:has(+ .field-error:not([hidden])) {
  outline: 2px solid var(--danger);
  outline-offset: -2px;
}

.field-error {
  margin: 4px 0 0;
  color: var(--danger);
  font-size: 13px;
}

button,
.button {
  width: 100%;
  margin-top: 8px;
}

button:disabled {
  background: var(--primary);
  opacity: 0.6;
  cursor: progress;
}

.button.tinted {
  background: var(--tint);
  color: var(--primary-pressed);
}

.button.tinted:active {
  background: var(--border);
}

.security-note {
  display: flex;
  gap: 10px;
  margin: 20px 0 0;
  font-size: 13px;
}

.security-note svg {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: var(--success);
  stroke-width: 2;
}
