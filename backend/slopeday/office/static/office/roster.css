.columns.roster-columns {
  grid-template-columns: minmax(0, 1fr);
}
@container (width >= 940px) {
  .columns.roster-columns {
    grid-template-columns: minmax(0, 5fr) minmax(0, 2fr);
  }
}

.student-link {
  flex: 1 1 140px;
  align-content: center;
  min-width: 0;
  min-height: 44px;
  overflow-wrap: anywhere;
}
.student-link:hover > .row-title {
  color: var(--primary);
}
.student-link > span > span {
  display: inline-block;
}
.student-link .row-title .row-subtitle {
  margin-left: 4px;
}

.rows > .roster-entry {
  flex-direction: column;
  align-items: stretch;
}
.roster-entry-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.roster-entry-header [aria-expanded="true"] .icon {
  rotate: 180deg;
}
form:not(:has([value="Booked"]:checked)) .mark-rest-button {
  visibility: hidden;
}
.evaluation {
  display: grid;
  gap: 16px;
  padding-bottom: 10px;
}
.skills {
  display: grid;
  gap: 6px;
  padding: 10px 4px 10px 16px;
  border-radius: 14px;
  background: var(--background);
}
.skill {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  font-weight: 500;
}
.skill > span {
  flex: 1 1 120px;
  overflow-wrap: anywhere;
}
.evaluation-fields {
  display: grid;
  gap: 4px 20px;
}
.evaluation-fields .text-link {
  justify-self: end;
  margin-bottom: -10px;
}
@container (width >= 560px) {
  .evaluation-fields {
    grid-template-columns: minmax(0, 1fr) 190px;
  }
  .evaluation-fields .field-textarea {
    grid-area: 1 / 1 / 3;
  }
}

/* Each radio button covers its label invisibly, so it keeps its focus and keyboard behavior. */
.radio-group {
  display: flex;
  gap: 4px;
}
.radio-group label {
  position: relative;
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  color: var(--muted);
  font-weight: 700;
  transition: background-color 150ms;
}
.shell .radio-group input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.radio-group label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.radio-group label:not(:last-child) {
  border: 1px solid var(--border);
  background: var(--card);
}
.radio-group:not(:has(label:not(:last-child) :checked)) .icon {
  opacity: 0;
  pointer-events: none;
}
.attendance label {
  border-radius: 22px;
}
.attendance label:not(:last-child) {
  padding-inline: 16px;
}
.attendance label:last-child {
  order: -1;
}
.attendance label:has([value="Attended"]:checked) {
  border-color: currentcolor;
  background: var(--success-tint);
  color: var(--success);
}
.attendance label:has([value="NoShow"]:checked) {
  border-color: currentcolor;
  background: var(--warning-tint);
  color: var(--warning);
}
.score {
  flex: 0 1 360px;
}
.score label {
  border-radius: 12px;
}
.score label:not(:last-child) {
  flex: 1;
}
.score label:has(~ label:not(:last-child) :checked) {
  border-color: transparent;
  background: color-mix(in srgb, var(--accent) 40%, var(--card));
  color: var(--foreground);
}
.score label:not(:last-child):has(:checked) {
  border-color: transparent;
  background: var(--solid);
  color: var(--on-solid);
}

@container (width < 480px) {
  .attendance {
    flex-basis: 100%;
    order: 1;
  }
}
