.rows {
  overflow: hidden;
}
.rows > * {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 20px;
}
.rows > * + * {
  border-top: 1px solid var(--border);
}
.rows > :has(a.row-text):hover {
  background: color-mix(in srgb, var(--fill) 40%, transparent);
}
.row-text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
/* Makes the whole row the link's touch target. */
a.row-text::after {
  content: "";
  position: absolute;
  inset: 0;
}
.row-title {
  display: block;
  color: var(--foreground);
  font-weight: 700;
}
.row-subtitle {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

.avatar,
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  font-weight: 700;
}
.icon-tile {
  border-radius: 12px;
}
.logo-tile {
  width: 56px;
  height: 56px;
  border-radius: 16px;
  object-fit: contain;
}
