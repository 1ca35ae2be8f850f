.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100vh;
  padding: 16px;
  border-right: 1px solid var(--border);
  background: var(--surface);
}

.sidebar .brand {
  justify-content: flex-start;
  margin: 0;
  padding: 4px 8px;
  color: inherit;
  font-size: 24px;
  text-decoration: none;
}

.sidebar nav {
  border: 0;
  background: var(--surface);
  color: inherit;
}

.sidebar nav p {
  padding: 0 12px 2px;
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.sidebar nav a {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 14px;
  color: inherit;
  text-decoration: none;
}

.sidebar nav a:hover {
  background: var(--background);
}

.sidebar nav a[aria-current] {
  background: var(--tint);
  color: var(--primary);
  font-weight: 600;
}

.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding-left: 12px;
  overflow-wrap: anywhere;
}

.sidebar nav a:focus-visible {
  outline-offset: -2px;
}

@media (width > 1100px) {
  .sidebar > button {
    display: none;
  }

  .sidebar nav {
    position: static;
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 12px;
    width: auto;
    margin: 0;
    padding: 0;
  }
}

@media (width > 1100px) and (pointer: fine) {
  .sidebar nav a {
    min-height: 36px;
  }
}

@media (width <= 1100px) {
  .sidebar {
    z-index: 1;
    flex-direction: row;
    align-items: center;
    height: 64px;
    padding: 0 20px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }

  html:has(.sidebar) {
    scroll-padding-top: 72px;
  }

  .sidebar .brand {
    margin-right: auto;
    padding: 0;
  }

  .sidebar > button {
    gap: 8px;
  }

  .sidebar nav:popover-open {
    inset: 64px 0 auto;
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
    gap: 16px 12px;
    width: auto;
    max-height: calc(100dvh - 64px);
    padding: 16px 8px;
    border-radius: 0 0 24px 24px;
  }

  .sidebar nav::backdrop {
    top: 64px;
    background: var(--text-secondary);
    opacity: 0.4;
  }

  .account {
    padding: 0;
  }
}

@media (width <= 600px) {
  .account span {
    display: none;
  }

  .sidebar .brand {
    font-size: 0;
  }
}

@media print {
  .sidebar {
    display: none;
  }
}
