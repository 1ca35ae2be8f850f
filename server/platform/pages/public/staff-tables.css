.table,
.empty {
  position: relative;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  overflow-x: auto;
}

.empty {
  padding: 56px 24px;
  color: var(--text-secondary);
  text-align: center;
}

.card :is(.table, .empty) {
  margin-inline: -20px;
  border-width: 0 0 1px;
  border-radius: 0;
}

.card :is(.table, .empty):last-child {
  border-width: 0;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 12px 10px;
  text-align: left;
  vertical-align: baseline;
}

:is(th, td):first-child {
  padding-left: 20px;
}

:is(th, td):last-child {
  padding-right: 20px;
}

th {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
  white-space: nowrap;
}

td {
  border-top: 1px solid var(--border);
}

/* The padding enlarges the touch target without moving the text. */
td > a:not(.button) {
  display: inline-flex;
  margin: -12px -10px;
  padding: 12px 10px;
  font-weight: 600;
}

/* In a work list, the link in the first cell covers its whole row. */
main > .table tr {
  position: relative;
}

main > .table td:first-child > a {
  text-decoration: none;
}

main > .table td:first-child > a::after {
  position: absolute;
  inset: 0;
  content: '';
}

main > .table tr:has(a:hover) {
  background: var(--background);
}

.numeric {
  text-align: right;
}

.numeric,
.no-wrap {
  white-space: nowrap;
}
