.settings-fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, max(240px, 40%)), 1fr));
  column-gap: 16px;
}

.settings-fields > :is(fieldset, .settings-list, .field:has(textarea)) {
  grid-column: 1 / -1;
}

.settings-fields fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.settings-fields legend {
  padding: 0;
  font-size: 16px;
  font-weight: 600;
}

.settings-fields legend + p {
  margin-bottom: 8px;
}

.settings-fields input[readonly] {
  background: var(--background);
}

.settings-row.inline {
  display: flex;
  align-items: center;
  gap: 16px;
}

.settings-row.inline .field {
  flex: 0 1 560px;
}

.settings-row.inline .field:has([type='date']) {
  flex-basis: 220px;
}

details.settings-row {
  border-top: 1px solid var(--border);
}

.settings-row > summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  margin: 0;
}

.settings-row > summary:not(.add) {
  color: inherit;
}

.settings-row > summary::before {
  flex: none;
  width: 16px;
  color: var(--primary);
  font-size: 20px;
  line-height: 1;
  text-align: center;
  content: '›' / '';
}

.settings-row > summary.add::before {
  content: '+' / '';
}

.settings-row[open] > summary:not(.add)::before {
  rotate: 90deg;
}

.settings-row > summary .secondary {
  font-size: 12px;
  font-weight: 400;
  white-space: nowrap;
}

.settings-row:has(> .checkbox :checked) :is(summary, .field input, textarea) {
  text-decoration: line-through;
}

.settings-footer {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  margin-bottom: -12px;
  padding: 12px 0;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.settings-footer button {
  width: auto;
}

/* Keeps a focused control clear of the footer. */
html:has(.settings-footer) {
  scroll-padding-bottom: 80px;
}
