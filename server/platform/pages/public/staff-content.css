.pill {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 14px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.tone-primary {
  background: var(--tint);
  color: var(--primary);
}

.tone-secondary {
  background: var(--secondary-fill);
  color: var(--text-secondary);
}

.tone-success {
  background: var(--success-fill);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-fill);
  color: var(--warning);
}

.tone-danger {
  background: var(--danger-fill);
  color: var(--danger);
}

.tone-info {
  background: var(--info-fill);
  color: var(--info);
}

dl {
  display: grid;
  grid-template-columns: minmax(min-content, min(160px, 30%)) minmax(0, 1fr);
  gap: 8px 20px;
}

dt {
  color: var(--text-secondary);
}

dd {
  margin: 0;
}

@container (max-width: 350px) {
  dl {
    display: block;
  }

  dt {
    font-size: 12px;
  }

  dd:not(:last-child) {
    margin-bottom: 10px;
  }
}

.stored-differences {
  margin-bottom: 16px;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--border);
}

.stored-differences dl {
  align-items: baseline;
}

.totals {
  align-self: flex-end;
  width: min(300px, 100%);
}

.totals dl {
  display: grid;
  grid-template-columns: auto auto;
}

.totals dd {
  text-align: right;
}

.totals :is(dt, dd):last-of-type {
  color: inherit;
  font-size: 16px;
  font-weight: 600;
}

.quantity {
  font-size: 20px;
  font-weight: 600;
}

code {
  font-size: 13px;
}

.quoted,
.selections {
  border-radius: 12px;
  background: var(--background);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.quoted {
  padding: 8px 12px;
}

ul.selections:not(:empty) {
  margin-top: 8px;
  padding: 8px 12px;
  background: var(--tint);
  list-style: none;
}

dd > .quoted + .quoted {
  margin-top: 8px;
}

.components {
  padding: 0;
  list-style: none;
}

.components li {
  display: flex;
  align-items: baseline;
  gap: 10px;
  margin-top: 8px;
}

.components strong {
  font-size: 16px;
  white-space: nowrap;
}

.components code {
  display: block;
}

.line-link {
  display: inline-block;
  margin: -6px 0 -12px;
  padding: 12px 0;
  font-size: 13px;
}

@media print {
  .shell {
    display: block;
  }

  .screen-only {
    display: none;
  }
}

.history {
  padding: 0;
  list-style: none;
}

.history li {
  position: relative;
  padding: 0 0 16px 26px;
  background: linear-gradient(var(--border), var(--border)) 5px 0 / 2px 100% no-repeat;
}

.history li:first-child {
  background-position-y: 8px;
}

.history li:last-child {
  padding-bottom: 0;
  background-size: 2px 8px;
}

.history li::before {
  position: absolute;
  top: 4px;
  left: 0;
  width: 12px;
  height: 12px;
  border-radius: 6px;
  background: var(--primary);
  content: '';
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(180px, 1fr));
  gap: 12px;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  background: var(--background);
  object-fit: contain;
}
