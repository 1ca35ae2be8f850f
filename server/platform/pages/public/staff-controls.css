:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.shell :is(button, .button) {
  min-height: 44px;
  padding: 0 20px;
  white-space: nowrap;
}

:is(button, .button).tinted {
  background: var(--tint);
  color: var(--primary);
}

:is(button, .button).danger {
  background: var(--danger-fill);
  color: var(--danger);
}

:is(button, .button):is(.tinted, .danger):hover {
  box-shadow: inset 0 0 0 1px;
}

form .row > button {
  flex-grow: 1;
}

.field,
.shell form > p {
  margin-bottom: 16px;
}

.field-pairs {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(200px, 40%), 1fr));
  column-gap: 16px;
}

td input[inputmode='numeric'] {
  max-width: 120px;
}

td .indented {
  padding-left: 24px;
}

td .field {
  margin: 0;
}

td input[inputmode='decimal'] {
  min-width: 120px;
  text-align: right;
}

.field label {
  margin: 0;
}

.field :is(input, select, textarea) + p {
  margin: 4px 0 0;
  font-size: 13px;
}

.field .error {
  color: var(--danger);
}

.field [aria-invalid] {
  border-color: var(--danger);
}

.field input[type='date'] {
  max-width: 220px;
}

.field select {
  padding-right: 36px;
  background: conic-gradient(from -45deg at bottom, currentcolor 90deg, transparent 0) right 16px center /
    10px 5px no-repeat var(--surface);
  text-overflow: ellipsis;
  appearance: none;
}

textarea {
  resize: vertical;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font-weight: 400;
}

.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--primary);
}

.search {
  display: flex;
  gap: 8px;
  width: min(500px, 100vw - 40px);
}

.search input[type='search'] {
  min-height: 44px;
  margin: 0;
  padding: 0 18px;
  border-radius: 22px;
}

.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

.row:has(> .chip) {
  gap: 8px;
}

.chip:hover {
  border-color: var(--primary);
}

.chip[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--surface);
}

@media (max-width: 1100px) {
  .chip {
    gap: 6px;
    padding: 0 12px;
    font-size: 13px;
  }
}

.chip .count {
  background: var(--tint);
  color: var(--primary);
}

summary {
  margin: -12px 0;
  padding: 12px 0;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

details[open] > summary {
  margin-bottom: 0;
}

progress {
  width: 100%;
  height: 24px;
  accent-color: var(--primary);
}

::file-selector-button {
  margin-right: 12px;
  padding: 8px 16px;
  border: 0;
  border-radius: 20px;
  background: var(--tint);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
