table {
  width: 100%;
  border-collapse: collapse;
}

tr {
  border-bottom: 1px solid var(--border);
}

th,
td {
  padding: 12px 16px 12px 0;
  text-align: left;
  vertical-align: top;
}

th,
td::before {
  font-size: 0.875rem;
  font-weight: 400;
  color: var(--muted);
}

.amount {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

/* Any word may break, so a column of long names would squeeze its neighbours to a few letters. */
@media (width >= 48em) {
  td {
    min-width: 6.5rem;
  }

  td time {
    white-space: nowrap;
  }

  table:has(.amount) :is(th, td):last-child {
    padding-right: 0;
    text-align: right;
  }
}

@media (width >= 80em) {
  td > .row {
    flex-wrap: nowrap;
  }

  td:has(> a[href*='/people/']) {
    min-width: 15rem;
  }
}

/* On a phone, each row becomes a stack of labelled values. */
@media (width < 48em) {
  thead,
  td:empty {
    display: none;
  }

  tr {
    display: grid;
    gap: 8px;
    padding: 16px 0;
  }

  td {
    padding: 0;
  }

  td:not(:first-child)::before {
    display: block;
    content: attr(data-heading);
  }
}
