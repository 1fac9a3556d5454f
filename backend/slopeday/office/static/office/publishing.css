.preview-date {
  flex: none;
  width: 9em;
}

.field-starttimes {
  grid-column: 1 / -1;
}
.start-times {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.start-times .field {
  flex-direction: row;
  align-items: center;
  gap: 0;
}
.start-times .field > input {
  width: auto;
  min-width: 7em;
}
.start-times .icon-button {
  background: none;
  color: var(--muted);
}

.chips:has([name="weekdays"]) {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(76px, 1fr));
  gap: 6px;
}
.chip:has(> [name="weekdays"]) {
  gap: 6px;
  padding-inline: 0;
}
