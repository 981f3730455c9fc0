/* Badges, banners and icon tiles. A tone class also colours a button. */

.tone-neutral {
  --tone: var(--text-secondary);
  --tint: var(--surface-muted);
}

.tone-primary {
  --tone: var(--primary);
  --tint: var(--primary-tint);
}

.tone-success {
  --tone: var(--success);
  --tint: var(--success-tint);
}

.tone-warning {
  --tone: var(--warning);
  --tint: var(--warning-tint);
}

.tone-danger {
  --tone: var(--danger);
  --tint: var(--danger-tint);
}

.tone-violet {
  --tone: var(--violet);
  --tint: var(--violet-tint);
}

.badge,
.banner,
.icon-tile {
  background: var(--tint);
  color: var(--tone);
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  padding: 3px 10px 3px 8px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
  vertical-align: middle;
}

.badge .icon {
  width: 15px;
  height: 15px;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 10px 14px;
  border-radius: var(--control-radius);
}

.banner .icon {
  margin-top: 1px;
}

.banner p {
  min-width: 0;
}

.banner a {
  color: inherit;
  font-weight: 600;
}

.icon-tile {
  display: inline-flex;
  padding: 9px;
  border-radius: var(--control-radius);
}
