form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

label {
  margin: 0;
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

h2 {
  margin: 28px 0 0;
}

dl div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 12px;
  padding: 8px 0;
  border-bottom: 1px solid var(--border);
}

dd {
  margin: 0;
}

.test-cards {
  margin: 4px 0 12px;
  font-size: 13px;
}

.test-cards dt {
  font-weight: 600;
  user-select: all;
}

.test-cards + p {
  margin: 0;
  font-size: 13px;
}
