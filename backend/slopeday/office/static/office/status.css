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
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 14px;
  font-weight: 500;
  overflow-wrap: anywhere;
}
.notice .text-link {
  margin: -12px 0 -12px auto;
  color: inherit;
  text-decoration: underline;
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
