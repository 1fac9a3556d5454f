.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(260px, 100%), 1fr));
  gap: 18px 20px;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field-textarea,
.field-checkbox,
.field-checkboxselectmultiple,
.field-radioselect,
.field-lookup,
.field-password,
.field:has(> .wide-input) {
  grid-column: 1 / -1;
}
.field > label,
.field legend {
  font-size: 0.875rem;
  font-weight: 700;
}
.field legend {
  margin-bottom: 6px;
}
.optional::after {
  content: " · optional" / "";
  color: var(--muted);
  font-weight: 400;
}
.field > :is(input, select, textarea),
.field > .select2.select2-container {
  width: 100%;
  min-height: 46px;
  padding: 10px 14px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background-color: var(--card);
  color: var(--foreground);
  font-size: 1rem;
  font-weight: 400;
  box-shadow: none;
  outline-offset: -1px;
}
.field > textarea {
  height: 6.5lh;
}
@supports (field-sizing: content) {
  .field > textarea {
    height: auto;
    min-height: 4lh;
    field-sizing: content;
  }
}
.field > select,
select.chip {
  padding-right: 38px;
  background-image: url("chevron.svg");
  background-position: right 14px center;
  background-repeat: no-repeat;
  background-size: 16px;
  appearance: none;
}
.field > :disabled {
  background-color: var(--fill);
  color: var(--muted);
}
.field > [type="color"],
.field > [type="file"] {
  padding: 5px;
  cursor: pointer;
}
::-webkit-color-swatch-wrapper {
  padding: 0;
}
::-webkit-color-swatch {
  border: 0;
  border-radius: 9px;
}
::file-selector-button {
  height: 34px;
  margin-right: 10px;
  padding-inline: 12px;
  border-radius: 9px;
  background: var(--fill);
  font-size: 0.875rem;
  font-weight: 700;
}
.shell :is([type="checkbox"], [type="radio"]) {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--solid);
  appearance: auto;
}
.shell [type="checkbox"]::after {
  content: none;
}
.field-checkbox > label {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin-block: -8px;
  font-size: inherit;
  font-weight: 500;
  cursor: pointer;
}
.field > [aria-invalid="true"],
.field [aria-invalid="true"] + .select2.select2-container {
  border-color: var(--danger);
}
.field .chip {
  flex: initial;
  padding-block: 6px;
  white-space: normal;
}
.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 500;
}
.form-buttons {
  position: sticky;
  bottom: 0;
  margin: -12px;
  padding: 12px;
  background: var(--background);
}

/* One row of a formset. */
.rows > .field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  align-items: start;
  gap: 12px 16px;
  padding: 16px 24px;
}
