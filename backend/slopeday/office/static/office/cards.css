.card {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  box-shadow: var(--card-shadow);
}
.padded {
  padding: 24px;
}
.gradient-card {
  padding: 24px;
  border-radius: 20px;
  background:
    url("peaks.svg") right bottom / 160px no-repeat,
    var(--card-gradient);
  color: var(--on-solid);
}
.section-label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 24px;
  margin-bottom: 8px;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.section-label > :first-child {
  margin-right: auto;
}
.section-label .text-link {
  margin-block: -10px;
}
.gradient-card .section-label {
  color: inherit;
}
.figure {
  font-size: 2.375rem;
  font-weight: 700;
  line-height: 1.15;
}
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
.badge {
  display: inline-block;
  flex: none;
  padding: 4px 10px;
  border-radius: 12px;
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 1rem;
  letter-spacing: normal;
  text-transform: none;
  vertical-align: middle;
  white-space: nowrap;
}
.count-badge {
  min-width: 20px;
  padding-inline: 6px;
  border-radius: 10px;
  background: var(--solid);
  color: var(--on-solid);
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 20px;
  text-align: center;
}
.count-badge:empty {
  display: none;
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
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 14px;
  font-weight: 500;
  overflow-wrap: anywhere;
}
.request-status:not(.htmx-request),
.stack:empty {
  display: none;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 56px 24px;
  text-align: center;
}
.empty-state h2 {
  margin-top: 12px;
  font-size: 1.25rem;
  font-weight: 700;
}
.empty-state .button {
  margin-top: 12px;
}
progress {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
  background: var(--fill);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--fill);
}
progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}
.padded > progress {
  margin-block: 12px 8px;
}
