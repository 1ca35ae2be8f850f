.shell {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
  font-size: 14px;
}

.shell :is(h1, h2, h3, p, dl, ol, ul) {
  margin: 0;
}

.shell h1 {
  padding-top: 4px;
  font-size: 32px;
  overflow-wrap: anywhere;
}

.shell h2 {
  font-size: 20px;
}

.shell main {
  max-width: 1280px;
  padding: 28px 32px 48px;
}

.shell .card {
  padding: 20px;
}

.count {
  min-width: 22px;
  padding: 2px 7px;
  border-radius: 11px;
  background: var(--primary);
  color: var(--surface);
  font-size: 12px;
  font-weight: 600;
  text-align: center;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.row,
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.page-header {
  align-items: flex-end;
  justify-content: space-between;
}

.back-link {
  display: inline-block;
  margin-top: -12px;
  padding: 12px 0;
  text-decoration: none;
}

.back-link::before {
  content: '‹ ' / '';
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) clamp(290px, 32%, 380px);
  align-items: start;
  gap: 16px;
}

.columns > .stack {
  container-type: inline-size;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* A table of fields needs the whole width. */
@media (max-width: 1300px) {
  .columns:has(td input) {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 1100px) {
  .shell {
    display: block;
  }

  .shell main {
    padding: 24px 20px 40px;
  }
}

@media (max-width: 760px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

/* A printed order page serves as the picking list. */
@media print {
  body {
    background: none;
  }

  .back-link,
  .card:has(form, .history) {
    display: none;
  }

  tr,
  .card:not(:first-of-type) {
    break-inside: avoid;
  }
}
