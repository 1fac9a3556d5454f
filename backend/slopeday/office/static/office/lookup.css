/* The long selectors outrank Unfold's own rules for Select2, which are in no layer. */
.field > .select2.select2-container {
  max-width: none;
  padding: 4px 2px;
}
.field > .select2.select2-container .select2-selection .select2-selection__rendered {
  color: inherit;
  font-size: inherit;
  font-weight: inherit;
  line-height: 20px;
}
.field > .select2.select2-container .select2-selection__placeholder {
  color: var(--muted);
}
.field > .select2.select2-container .select2-selection .select2-selection__arrow {
  top: 5px;
}
.field > .select2-hidden-accessible {
  min-height: 0;
}
body .select2-container.select2-container--open .select2-dropdown {
  box-shadow: var(--floating-shadow);
}
body .select2-container .select2-results > .select2-results__options {
  max-height: 320px;
}
.select2-container .select2-results .select2-results__option {
  min-height: 44px;
  align-content: center;
}
