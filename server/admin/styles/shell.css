.shell {
  display: grid;
  grid-template-columns: 208px minmax(0, 1fr);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  padding: 0 12px;
  overflow-y: auto;
  background: linear-gradient(var(--night), var(--navy));
  color: white;
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  height: var(--top-bar-height);
  padding: 0 8px;
}

.brand-name {
  font-size: 20px;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.brand-tag,
.badge {
  padding: 4px 8px;
  border-radius: 12px;
  background: var(--glass);
  font-size: 12px;
  font-weight: 700;
  line-height: 16px;
}

.sidebar nav {
  flex: 1;
}

.sidebar ul {
  padding: 10px 0;
}

.sidebar ul + ul,
.account {
  border-top: 1px solid var(--glass);
}

.sidebar nav a {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--touch-size);
  padding: 0 12px;
  border-radius: 12px;
  color: var(--on-dark);
  font-weight: 700;
}

.sidebar nav a:is(:hover, [aria-current='page']) {
  background: var(--glass);
  color: white;
}

.sidebar [aria-current='page'] .icon {
  color: var(--brand);
}

.badge {
  min-width: 24px;
  margin-left: auto;
  color: white;
  text-align: center;
}

[aria-current='page'] .badge {
  background: var(--primary);
}

.account {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 14px 0 14px 8px;
}

.account p {
  flex: 1;
  min-width: 0;
}

.account small {
  color: var(--on-dark);
}

.top-bar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--top-bar-height);
  padding: 8px var(--gutter);
  border-bottom: 1px solid var(--divider);
  background: white;
}

.top-bar h1 {
  margin-right: auto;
}

.workspace {
  display: flex;
  align-items: flex-start;
  gap: var(--gap);
  padding: var(--gutter);
}

.content {
  display: grid;
  flex: 1;
  gap: var(--gap);
  grid-template-columns: minmax(0, 1fr);
  container-type: inline-size;
}

.narrow {
  max-width: 860px;
}

/* Tablet: the sidebar becomes a rail. */
@media (width < 1240px) {
  .shell {
    grid-template-columns: 96px minmax(0, 1fr);
  }

  .sidebar {
    padding: 0 4px;
  }

  .sidebar .brand,
  .account {
    justify-content: center;
    padding: 0;
  }

  .sidebar .brand span {
    position: absolute;
    clip-path: inset(50%);
  }

  .account :is(p, .avatar) {
    display: none;
  }

  .sidebar nav a {
    flex-direction: column;
    gap: 2px;
    padding: 7px 0;
    font-size: 11px;
    text-align: center;
  }

  .badge {
    position: absolute;
    top: 2px;
    left: 63%;
    min-width: 20px;
    padding: 2px 6px;
  }
}

/* Phone: the rail becomes a strip above the page. */
@media (width < 600px) {
  :root {
    --gutter: 12px;
  }

  .shell {
    display: block;
  }

  .sidebar {
    position: relative;
    flex-direction: row;
    height: auto;
    padding: 0 12px;
  }

  .sidebar :is(nav, ul, ul + ul, .account) {
    display: flex;
    align-items: center;
    padding: 0;
    border: 0;
  }

  .sidebar nav a {
    width: 88px;
  }

  .top-bar {
    position: static;
    flex-wrap: wrap;
  }

  .top-bar .search {
    order: 1;
    width: 100%;
  }
}
