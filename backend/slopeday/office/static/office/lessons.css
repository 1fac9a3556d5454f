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
.slot-offer {
  display: grid;
  flex: none;
  justify-items: end;
  gap: 4px;
  margin-left: auto;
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
