.icon {
  flex: none;
  width: 1em;
  overflow: hidden;
  font: 1.25rem / 1 "Material Symbols Outlined";
  letter-spacing: normal;
  text-transform: none;
  white-space: nowrap;
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}
.button,
.icon-button,
.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding-inline: 20px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--card);
  color: var(--foreground);
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;
  transition:
    scale 150ms,
    filter 150ms;
}
:is(.button, .icon-button, .chip):hover {
  filter: brightness(0.96);
}
@media (prefers-reduced-motion: no-preference) {
  :is(.button, .icon-button, .chip):active {
    scale: 0.97;
  }
}
:is(.button, .icon-button):disabled {
  opacity: 0.5;
  cursor: default;
}
[aria-busy="true"] button {
  opacity: 0.5;
  pointer-events: none;
}
.button:has(.icon) {
  padding-left: 16px;
}
.icon-button {
  width: 44px;
  padding: 0;
  border: 0;
  background: var(--fill);
}
.button-primary {
  border: 0;
  background: var(--button-gradient);
  color: var(--on-solid);
  box-shadow: 0 4px 12px rgb(194 65 12 / 25%);
}
.button-danger {
  border: 0;
  background: var(--solid-danger);
  color: var(--on-solid);
}
.text-link {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 700;
  letter-spacing: normal;
  text-transform: none;
}
.text-link:hover {
  text-decoration: underline;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chip {
  padding-inline: 16px;
  font-weight: 500;
}
.chip:is([aria-current], [aria-pressed="true"], [data-selected], :has(input:checked)) {
  border-color: var(--primary);
  background-color: var(--primary-tint);
  color: var(--primary);
}
.search-field {
  display: flex;
  flex: 1 1 310px;
  align-items: center;
  gap: 8px;
  max-width: 380px;
  padding-inline: 14px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--card);
  color: var(--muted);
}
.search-field:focus-within {
  outline: 2px solid var(--primary);
}
.search-field input {
  flex: 1;
  min-width: 0;
  height: 42px;
  outline: 0;
  color: var(--foreground);
  text-overflow: ellipsis;
}
::placeholder {
  color: var(--muted);
}

.date-chip {
  gap: 4px;
  padding-inline: 14px 10px;
  font-size: 0.875rem;
}
.date-chip input {
  min-width: 7.5em;
  min-height: 42px;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
}
.date-chip:focus-within {
  outline: 2px solid var(--primary);
}
