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

@container (width < 480px) {
  .page-header .button-row:has(.date-chip) > .button {
    order: 1;
  }
}
