.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 256px;
  height: 100dvh;
  border-right: 1px solid var(--border);
  background: var(--card);
}
.sidebar nav {
  flex: 1;
  overflow-y: auto;
  padding: 2px 12px 8px;
  scrollbar-width: thin;
  /* A shadow shows that more links follow. The first layer covers it at the end of the list. */
  background:
    linear-gradient(transparent, var(--card) 40%) bottom / 100% 48px no-repeat local,
    linear-gradient(transparent, color-mix(in srgb, var(--muted) 28%, transparent)) bottom / 100% 24px no-repeat;
}
.sidebar .section-label {
  min-height: 0;
  margin: 14px 12px 4px;
  font-size: 0.6875rem;
}
.brand,
.user-button {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 12px;
  padding: 16px 20px;
  text-align: left;
}
.user-button {
  padding-block: 12px;
  border-top: 1px solid var(--border);
}
.user-button span span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.sidebar-link,
.menu-item {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: 14px;
  font-weight: 500;
}
@media (pointer: fine) {
  .sidebar-link {
    min-height: 35px;
  }
}
.sidebar-link:hover,
.menu-item:hover,
.user-button:hover {
  background: var(--background);
}
.sidebar-link:not([aria-current]) .icon {
  color: var(--muted);
}
.sidebar-link[aria-current] {
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 700;
}
.sidebar-link .count-badge {
  margin-left: auto;
}
.card.user-menu {
  inset: auto auto 72px 12px;
  padding: 12px;
  color: inherit;
  box-shadow: var(--floating-shadow);
}
.user-menu .chips {
  margin-bottom: 8px;
}

/* A tablet held upright gets a rail of icons. */
@media (width < 1100px) {
  .sidebar {
    width: 92px;
  }
  .sidebar nav {
    padding-inline: 6px;
  }
  .sidebar .section-label {
    margin: 6px 12px;
    border-top: 1px solid var(--border);
    font-size: 0;
  }
  .brand,
  .user-button {
    display: flex;
    justify-content: center;
  }
  .brand > :last-child,
  .user-button > :last-child {
    display: none;
  }
  .sidebar-link {
    flex-direction: column;
    gap: 3px;
    padding: 8px 2px;
    font-size: 0.75rem;
    line-height: 1.15;
    text-align: center;
  }
  .sidebar-link .count-badge {
    position: absolute;
    top: 0;
    left: 56%;
  }
}

@media (width < 600px) {
  .sidebar {
    position: static;
    flex-direction: row;
    width: auto;
    height: auto;
  }
  .sidebar nav {
    display: flex;
    align-items: center;
    overflow-x: auto;
    background: none;
    padding-block: 6px;
  }
  .sidebar-link {
    flex: 0 0 80px;
  }
  .brand,
  .sidebar .section-label {
    display: none;
  }
}
