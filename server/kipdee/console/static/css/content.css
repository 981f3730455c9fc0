/* Cards and what they hold: details, statistics, timelines and empty states. */

.card {
  padding: var(--card-padding);
  border-radius: var(--card-radius);
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

.console .card.stack,
.console .card .stack {
  gap: 12px;
}

.console section.card {
  padding-block: 16px;
}

.details {
  display: grid;
  gap: 4px;
}

.details > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}

.details dt {
  flex: none;
  max-width: 50%;
  color: var(--text-secondary);
}

.details dd {
  min-width: 0;
  font-weight: 600;
  text-align: right;
}

blockquote {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--surface-muted);
  white-space: pre-line;
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}

.statistic {
  display: flex;
  flex-direction: column;
  padding-block: 16px;
  color: inherit;
  text-decoration: none;
}

.statistic > b {
  color: var(--text-secondary);
  font-weight: 400;
}

.statistic strong {
  font-size: 1.5rem;
}

a.statistic strong {
  margin-top: 6px;
  font-size: 1.875rem;
}

a.statistic:hover {
  box-shadow: 0 0 0 2px var(--primary);
}

.timeline {
  padding: 0;
  list-style: none;
}

.timeline li {
  position: relative;
  padding-left: 34px;
}

.timeline li:not(:last-child) {
  padding-bottom: 12px;
}

.timeline li::before {
  content: '';
  position: absolute;
  top: 2px;
  left: 1px;
  width: 20px;
  height: 20px;
  border: 2px solid var(--input-border);
  border-radius: 50%;
}

.timeline li:first-child::before {
  border: 7px solid var(--primary);
}

.timeline li:not(:last-child)::after {
  content: '';
  position: absolute;
  top: 24px;
  bottom: 0;
  left: 10px;
  width: 2px;
  background: var(--border);
}

.timeline blockquote {
  margin-top: 6px;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  padding: 40px 0;
  text-align: center;
}

.empty-state .icon-tile {
  margin-bottom: 12px;
  padding: 22px;
  border-radius: 50%;
}

.empty-state .icon-tile .icon {
  width: 40px;
  height: 40px;
}

.empty-state .button {
  margin-top: 12px;
}

.secret {
  padding: 12px;
  border-radius: var(--control-radius);
  background: var(--surface-muted);
  font-family: ui-monospace, monospace;
  text-align: center;
  user-select: all;
}
