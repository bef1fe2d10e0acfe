.shell {
  display: grid;
  grid-template-columns: 14rem minmax(0, 1fr);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 16px;
  overflow-y: auto;
  background: var(--surface);
}

.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  font-size: 1.125rem;
  font-weight: 600;
}

.brand img {
  width: 32px;
}

nav {
  display: flex;
  flex: 1;
  flex-direction: column;
}

nav a {
  display: flex;
  align-items: center;
  min-height: var(--target);
  padding: 0 16px;
  border-radius: var(--pill);
  color: inherit;
  text-decoration: none;
}

nav a:hover {
  text-decoration: underline;
}

nav a[aria-current='page'] {
  background: var(--background);
  font-weight: 600;
}

.account {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}

main {
  display: grid;
  gap: 24px;
  align-content: start;
  max-width: 1200px;
  padding: 24px 32px 96px;
}

.sign-in {
  max-width: 28rem;
  margin: 10vh auto 0;
}

.sign-in img {
  width: 64px;
}

.sign-in button {
  width: 100%;
}

.row,
.filters,
.page-head {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.filters,
.page-head {
  gap: 16px;
  align-items: start;
  justify-content: space-between;
}

.notice,
.skeleton {
  display: grid;
  gap: 12px;
  place-items: center;
  padding: 32px;
  text-align: center;
  border-radius: var(--radius);
  background: var(--surface);
}

.skeleton {
  height: 12rem;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 32px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
}

.store {
  display: flex;
  gap: 12px;
}

.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  overflow: hidden;
  border-radius: var(--pill);
  font-weight: 600;
  background: var(--surface);
}

.logo img {
  width: 48px;
  height: 48px;
  object-fit: cover;
}

.thread {
  display: grid;
  gap: 12px;
  max-width: var(--form-width);
  padding: 0;
  list-style: none;
}

.thread li {
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--surface);
}

.thread .support {
  margin-left: 32px;
  border: 1px solid var(--border);
  background: none;
}

dt {
  font-size: 0.875rem;
  color: var(--muted);
}

@media (width < 64em) {
  .shell {
    display: block;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    gap: 12px;
    justify-content: space-between;
    height: auto;
    padding: 12px 16px;
  }

  nav {
    flex: 100%;
    flex-flow: row wrap;
    order: 1;
  }

  nav a {
    padding-inline: 12px;
    font-size: 0.875rem;
  }

  main {
    padding-inline: 16px;
  }
}

@media (width < 48em) {
  .account small {
    display: none;
  }
}
