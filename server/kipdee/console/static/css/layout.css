/* Page frames, the menu, and the classes that arrange blocks. */

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.spread {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(360px, 2fr);
  align-items: start;
  gap: 16px;
}

.columns.equal {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.narrow {
  max-width: 520px;
}

.console {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  background: var(--brand-dark);
}

.console > main {
  padding: 22px max(28px, (100vw - 1640px) / 2) 28px;
  outline: none;
  background: var(--background);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
}

.page-header > :first-child {
  flex: 1 1 320px;
  min-width: 0;
}

.sidebar,
.standalone > header {
  --focus-color: var(--accent);
  --text-secondary: var(--on-brand-secondary);
  color: var(--on-brand);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 14px;
  height: 100vh;
  padding: 20px 14px 14px;
  overflow-y: auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  color: inherit;
  font-size: 1.0625rem;
  font-weight: 600;
  text-decoration: none;
}

.brand img {
  width: 30px;
  height: 30px;
}

.nav-link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 4px 10px;
  border-radius: 10px;
  color: inherit;
  text-align: left;
  text-decoration: none;
}

button.nav-link {
  width: 100%;
}

.nav-link span {
  flex: 1;
}

.nav-link:hover {
  background: rgb(255 255 255 / 10%);
}

.nav-link[aria-current] {
  background: var(--brand);
}

.account-menu {
  margin-top: auto;
  border-top: 1px solid rgb(255 255 255 / 15%);
}

.account-menu p {
  padding: 12px 10px 6px;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 1;
  padding: 10px 16px;
  border-radius: var(--control-radius);
  background: var(--surface);
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.standalone {
  display: grid;
  grid-template-columns: minmax(0, 440px);
  place-content: start center;
  gap: 16px;
  min-height: 100vh;
  padding: 8vh 16px 32px;
  background: linear-gradient(135deg, var(--brand), var(--brand-dark) 70%) top /
    100% 280px no-repeat;
}

.standalone > main.card {
  gap: 16px;
  padding: clamp(20px, 4vw, 32px);
}

.standalone.wide {
  grid-template-columns: minmax(0, 760px);
  padding-top: 24px;
  font-size: 1rem;
}

.standalone.wide h2 {
  font-size: 1.125rem;
}

@media (height < 720px) and (pointer: fine) {
  .nav-link {
    min-height: 36px;
  }
}

@media (width < 1100px) {
  .columns,
  .columns.equal {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 800px) {
  .console {
    display: block;
  }

  .console > main {
    padding: 16px;
  }

  .sidebar {
    position: static;
    height: auto;
  }

  .sidebar nav {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
  }
}
