/* Search bars, filter chips and tables. */

.search {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}

.search > div {
  flex: 1 1 200px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips a {
  padding: 6px 14px;
  border: 1px solid var(--border);
  border-radius: 999px;
  color: var(--text-secondary);
  font-weight: 600;
  text-decoration: none;
}

.chips a:hover {
  background: var(--surface-muted);
}

.chips a[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.table-container {
  margin-inline: calc(-1 * var(--card-padding));
  overflow-x: auto;
}

.table-container:only-child {
  margin-block: -8px;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  max-width: 320px;
  padding: 9px 12px;
  text-align: left;
}

:is(th, td):first-child {
  padding-left: var(--card-padding);
}

:is(th, td):last-child {
  padding-right: var(--card-padding);
  text-align: right;
}

th {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  white-space: nowrap;
}

.numeric {
  padding-right: 4%;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}

tbody tr:has(.row-link):is(:hover, :focus-within) {
  background: var(--background);
}

.row-link {
  font-weight: 600;
  text-decoration: none;
}

/* Extends the link's click target to its whole row. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}
