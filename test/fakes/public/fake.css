form {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(7em, 40%), 1fr));
  gap: 12px;
}

.field {
  margin-bottom: 4px;
}

label {
  margin: 0;
}

::placeholder {
  color: var(--text-secondary);
}

.cardNumber,
button {
  grid-column: 1 / -1;
}

button.tinted {
  background: var(--tint);
  color: var(--primary-pressed);
}

.field input[aria-invalid='true'] {
  border-color: var(--danger);
}

.error {
  margin: 4px 0 0;
  color: var(--danger);
  font-size: 13px;
}

.cancel {
  display: block;
  margin-top: 8px;
  padding: 11px 0;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

h2 {
  margin: 16px 0 0;
}

h2 + p,
dd {
  margin: 0;
}

dl div,
.test-cards li > * {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
  min-height: 44px;
  padding: 4px 0;
  border-bottom: 1px solid var(--border);
  text-decoration: none;
}

a:active {
  opacity: 0.6;
}

.test-cards {
  margin: 4px 0 0;
  padding: 0;
  font-size: 13px;
  list-style: none;
}

.test-cards span {
  color: var(--text);
}
