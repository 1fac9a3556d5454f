body {
  background: var(--background);
  color: var(--foreground);
  font-size: 0.9375rem;
  line-height: 1.4;
}
h1 {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}
button {
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.muted {
  color: var(--muted);
}
.tone-neutral {
  background: var(--fill);
  color: var(--muted);
}
.tone-primary {
  background: var(--primary-tint);
  color: var(--primary);
}
.tone-success {
  background: var(--success-tint);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}
.tone-info {
  background: var(--info-tint);
  color: var(--info);
}
