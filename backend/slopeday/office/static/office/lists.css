.list-toolbar,
.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 8px;
}
.pagination > :first-child {
  margin-right: auto;
}
.list-toolbar select {
  max-width: 154px;
  padding-right: 30px;
  background-position: right 10px center;
  text-overflow: ellipsis;
}
.result-card {
  overflow-x: auto;
}
.result-card > div {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  box-shadow: none;
}

/* Unfold stacks each row's cells below 1024px, which leaves a tablet three rows a screen. */
#result_list {
  display: table;
}
#result_list tbody {
  display: table-row-group;
  background: none;
}
#result_list tr {
  position: relative;
  display: table-row;
  border: 0;
}
#result_list :is(th, td),
.data-table :is(th, td) {
  position: static;
  display: table-cell;
  height: 60px;
  padding: 8px 12px;
  overflow: visible;
  border: 0;
  border-top: 1px solid var(--border);
  text-align: left;
  white-space: normal;
}
#result_list :is(th, td)::before {
  content: none;
}
#result_list tr > :first-child,
.data-table tr > :first-child {
  padding-left: 20px;
}
#result_list tr > :last-child,
.data-table tr > :last-child {
  padding-right: 20px;
}
#result_list thead th,
.data-table thead th {
  height: 44px;
  border: 0;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}
#result_list :is(.field-render_number, .field-render_time, .field-phone),
.data-table .nowrap {
  white-space: nowrap;
}
#result_list .field-render_lesson {
  min-width: 200px;
}
#result_list :is(.action-checkbox, .action-checkbox-column) {
  width: 52px;
}
/* The padding enlarges the touch target, and the margin keeps the layout. */
#result_list :is(label, thead a) {
  display: flex;
  margin: -13px;
  padding: 13px;
}
#result_list :is(.sortremove, .sortpriority, .action-checkbox-column label span) {
  display: none;
}
#result_list tbody tr:has(th a):hover {
  background: color-mix(in srgb, var(--fill) 40%, transparent);
}
#result_list tbody tr:has(.action-select:checked) {
  background: var(--primary-tint);
}
#result_list tbody th a {
  color: var(--foreground);
  font-weight: 700;
  overflow-wrap: anywhere;
}
/* Makes the whole row the link's touch target, except for cells with a control of their own. */
#result_list tbody th a::after {
  content: "";
  position: absolute;
  inset: 0;
}
#result_list td:has(a, button, input) {
  position: relative;
  z-index: 1;
}
.data-table {
  width: 100%;
}
.card:has(> .data-table) {
  overflow-x: auto;
}
.data-table .row-subtitle {
  overflow-wrap: anywhere;
}
.data-table td {
  height: 48px;
}
.order-buttons {
  display: flex;
  gap: 8px;
}
tbody:first-of-type .order-buttons [value="up"],
tbody:last-of-type .order-buttons [value="down"] {
  visibility: hidden;
}
.selection-bar {
  position: sticky;
  bottom: 16px;
  z-index: 2;
  display: none;
  margin-top: 12px;
}
form:has(tbody .action-select:checked) .selection-bar {
  display: block;
}
#changelist-actions > div {
  margin: 0;
  padding: 8px 16px 8px 8px;
  border-radius: 30px;
  background: var(--button-gradient);
  font-weight: 500;
  box-shadow: var(--floating-shadow);
}
