.work-queues {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(104px, 1fr));
  gap: 12px;
}
.work-queues > a {
  display: grid;
  grid-template-columns: auto 1fr;
  place-content: start;
  align-items: center;
  gap: 8px 10px;
  padding: 14px;
}
.work-queues > a:is(:hover, :active) {
  border-color: var(--primary);
}
.work-queues .row-subtitle {
  grid-column: 1 / -1;
  font-weight: 500;
  line-height: 1.25;
}
.queue-count {
  font-size: 1.5rem;
  font-weight: 700;
}
@container (width < 800px) {
  .work-queues .row-subtitle {
    width: min-content;
  }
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

.slot-rows > * {
  flex-wrap: wrap;
  column-gap: 16px;
}
.slot-rows > label {
  cursor: pointer;
}
.slot-rows > :target {
  background: var(--primary-tint);
}
.slot-rows .row-text {
  flex-basis: 140px;
}
.time-range {
  flex: none;
  width: 3.1em;
}
.date-tile {
  flex: none;
  width: 4.4em;
  padding-block: 4px;
  border-radius: 12px;
  background: var(--background);
  line-height: 1.25;
  text-align: center;
}
.slot-status {
  flex: none;
  min-width: 116px;
  margin-left: auto;
  text-align: right;
}
.row-action {
  flex: none;
  min-width: 4.4em;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 700;
  text-align: right;
}
.occupancy {
  display: grid;
  flex: none;
  gap: 4px;
  width: clamp(72px, 12cqi, 128px);
}
.occupancy b {
  color: var(--foreground);
}
.occupancy progress {
  height: 6px;
}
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

.field:has(> .wide-input) {
  grid-column: 1 / -1;
}
.chip:has(> [name="weekdays"]) {
  gap: 6px;
  padding-inline: 12px;
}

@container (width < 480px) {
  .page-header .button-row:has(.date-chip) > .button {
    order: 1;
  }
}
