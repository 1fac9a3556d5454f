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
/* White text lacks contrast on the light end of the gradient. */
.gradient-card > p {
  max-width: max(62%, 220px);
}
.gradient-card .section-label {
  color: inherit;
}
.figure {
  font-size: 2.375rem;
  font-weight: 700;
  line-height: 1.15;
}
