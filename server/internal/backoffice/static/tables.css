table {
  width: 100%;
  border-spacing: 0;
  font-size: 0.875rem;
}
table.card,
.table-card {
  overflow: auto;
  padding: 0;
}
.table-card > :is(header, p) {
  margin: 16px 20px;
}
th,
td {
  padding: 12px;
  text-align: left;
}
tr > :first-child {
  padding-left: 20px;
}
tr > :last-child {
  padding-right: 20px;
}
thead th {
  color: var(--foreground-tertiary);
  font-size: 0.75rem;
  white-space: nowrap;
}
tbody :is(th, td) {
  border-top: 1px solid var(--divider);
}
/* Text may break anywhere, so a long cell would otherwise squeeze its neighbours. */
tbody td:not(.number) {
  min-width: 8em;
}
tbody tr {
  position: relative;
}
tbody tr:has(.row-link):hover {
  background: var(--surface-raised);
}
.align-top tbody :is(th, td) {
  vertical-align: top;
}
.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.price {
  font-weight: 700;
}
.row-link {
  text-decoration: none;
}
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}
.row-actions {
  white-space: nowrap;
}
.row-actions > .actions {
  flex-wrap: nowrap;
  justify-content: end;
}
.driver-sheet time {
  margin-right: 6px;
  vertical-align: middle;
}

/* On a narrow screen each row becomes a block: its heading first, then its cells. */
@media screen and (width <= 820px), screen and (900px < width <= 1120px) {
  table,
  tbody {
    display: block;
  }
  thead {
    position: absolute;
    overflow: hidden;
    width: 1px;
    height: 1px;
    clip-path: inset(50%);
  }
  tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 12px;
    padding: 14px 16px;
  }
  tbody tr + tr,
  .table-card tbody {
    border-top: 1px solid var(--divider);
  }
  tbody tr > :is(th, td):nth-child(n) {
    min-width: 0;
    padding: 0;
    border: 0;
  }
  .table-card > :is(header, p) {
    margin-inline: 16px;
  }
  tbody th,
  td.wide,
  td.row-actions,
  td[data-label] {
    flex-basis: 100%;
  }
  td:empty,
  td[data-label]:empty {
    display: none;
  }
  td.number {
    margin-left: auto;
  }
  .price {
    position: absolute;
    top: 14px;
    right: 16px;
  }
  tbody tr:has(.price) .row-link {
    display: flex;
    padding-right: 72px;
  }
  td[data-label] {
    display: flex;
    justify-content: space-between;
    gap: 16px;
  }
  td[data-label]::before {
    content: attr(data-label);
    flex: none;
    color: var(--foreground-secondary);
  }
  .row-actions > .actions {
    flex-wrap: wrap;
    justify-content: start;
    margin-top: 4px;
  }
}
