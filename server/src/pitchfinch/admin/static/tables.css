.table-card {
  padding: 0;
  overflow-x: auto;
  container-type: inline-size;
}

.table-card .card-header {
  padding: 16px 20px;
}

.card-note {
  padding: 0 20px 20px;
  color: var(--text-secondary);
}

table {
  width: 100%;
  border-collapse: collapse;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

th,
td {
  padding: 10px 12px;
  text-align: left;
}

:is(th, td):first-child {
  padding-left: 20px;
}

:is(th, td):last-child {
  padding-right: 20px;
}

th {
  background: var(--inset);
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

tbody tr {
  border-top: 1px solid var(--hairline);
}

td strong {
  color: var(--text);
  font-size: 0.9375rem;
}

td a:has(> strong) {
  text-decoration-color: var(--text);
}

td.name {
  width: 24%;
  min-width: 9rem;
}

td.compact {
  white-space: nowrap;
}

/* A row becomes a wrapping list of its cells, so that no table scrolls sideways. */
@container (max-width: 50rem) {
  thead {
    position: absolute;
    clip-path: inset(50%);
    width: 1px;
    height: 1px;
    overflow: hidden;
  }

  table,
  tbody {
    display: block;
  }

  tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 12px;
    padding: 12px 20px;
  }

  table:first-child tbody tr:first-child {
    border-top: 0;
  }

  tbody tr td:nth-child(n) {
    width: auto;
    min-width: 0;
    padding: 0;
  }

  td.main {
    flex-basis: 100%;
    order: -1;
  }

  td:empty {
    display: none;
  }

  td[data-label]::before {
    content: attr(data-label) ' ';
  }
}
