/* Buttons and form fields. */

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 6px 18px;
  border-radius: var(--control-radius);
  background: var(--tint, var(--surface-muted));
  color: var(--tone, var(--text));
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:hover {
  filter: brightness(0.97);
}

.button:active,
form[aria-busy] .button {
  filter: brightness(0.9);
}

form[aria-busy] .button {
  cursor: progress;
}

.button.filled {
  background: var(--primary);
  color: var(--on-primary);
}

.button.destructive {
  background: var(--danger);
}

.button.compact {
  min-height: 44px;
  padding-inline: 14px;
  font-size: 0.875rem;
}

.icon-button {
  width: 44px;
  min-height: 44px;
  padding: 0;
  color: var(--text-secondary);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.actions > * {
  flex: auto;
}

/* Keeps the buttons on screen in a short window. */
.actions.sticky {
  position: sticky;
  bottom: 0;
  margin-block: -8px;
  padding-block: 8px;
  background: var(--surface);
}

html:has(.actions.sticky) {
  scroll-padding-bottom: 80px;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 4px;
  border-radius: var(--control-radius);
  background: var(--surface-muted);
}

.segments button {
  min-height: 38px;
  padding: 0 20px;
  border-radius: 9px;
  color: var(--text-secondary);
  font-weight: 600;
}

.segments [aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}

.field label {
  font-weight: 600;
}

.field-error {
  color: var(--danger);
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px 16px;
}

.control {
  display: flex;
  align-items: center;
  border: 1px solid var(--input-border);
  border-radius: var(--control-radius);
  background: var(--surface);
}

.control:focus-within {
  border-color: var(--primary);
  outline: 1px solid var(--primary);
}

.control:has([aria-invalid]) {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.control :is(input, select, textarea) {
  flex: 1;
  width: 100%;
  min-width: 0;
  min-height: 46px;
  padding: 8px 14px;
  border: 0;
  border-radius: inherit;
  outline: none;
  background: inherit;
  font-size: 0.9375rem;
}

.control select {
  margin-right: 10px;
  padding-left: 10px;
}

.control textarea {
  resize: vertical;
}

.control ::placeholder {
  color: var(--text-secondary);
}

.control > .icon {
  margin-left: 14px;
  color: var(--text-secondary);
}

.control .unit {
  padding-right: 14px;
  color: var(--text-secondary);
}

.field .code {
  font-size: 1.375rem;
  letter-spacing: 0.12em;
  text-align: center;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
