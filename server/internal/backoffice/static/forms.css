.form-section {
  display: flex;
  flex-direction: column;
  gap: 22px;
}
.form-section header .hint {
  margin-top: 4px;
}
.form-footer {
  position: sticky;
  bottom: 0;
  margin-block: -12px;
  padding-block: 12px;
  background: var(--background);
}

.field {
  min-width: 0;
  border: 0;
}
.field > label,
.field > legend {
  display: block;
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 700;
}
.field p.hint,
.field-error {
  margin-top: 6px;
}
.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.inputs {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(40%, min(100%, 260px)), 1fr));
  gap: 8px 12px;
}
.inputs > div {
  display: flex;
  flex-direction: column;
}
.inputs label {
  margin-bottom: 4px;
}
.inputs:is(.widget-url, .widget-textarea).count-1 {
  grid-template-columns: 1fr;
}
.inputs:is(.widget-numeric, .widget-date) {
  grid-template-columns: minmax(0, 200px);
}
.inputs:is(.widget-decimal, .widget-time) {
  grid-template-columns: 1fr 1fr;
}
.inputs.count-7 {
  grid-template-columns: repeat(auto-fill, minmax(max(22%, 120px), 1fr));
}

input,
select,
textarea {
  display: block;
  width: 100%;
  min-height: var(--target-size);
  margin: 0;
  padding: 9px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface-raised);
  color: inherit;
  font: inherit;
  font-weight: 400;
}
::placeholder {
  color: var(--foreground-tertiary);
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
[aria-invalid='true'],
.file-picker:has([aria-invalid='true']) {
  border-color: var(--danger);
}
select {
  padding-right: 40px;
  background: url(chevron.svg) right 14px center / 16px no-repeat var(--surface-raised);
  appearance: none;
}
textarea {
  flex-grow: 1;
  min-height: 72px;
  max-height: 320px;
  field-sizing: content;
  resize: vertical;
}
.widget-document textarea {
  height: 220px;
  max-height: none;
  field-sizing: fixed;
}
.code-input {
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.4em;
  text-align: center;
}

.choice {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--target-size);
  padding: 4px 18px 4px 14px;
  border: 1px solid var(--outline);
  border-radius: 22px;
  background: var(--surface-raised);
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--accent);
  background: color-mix(in srgb, var(--accent) 15%, transparent);
  color: var(--accent);
}
.choice input {
  flex: none;
  width: 16px;
  min-height: 16px;
  accent-color: var(--accent);
}

.field > .switch {
  display: flex;
  align-items: center;
  gap: 12px;
  width: fit-content;
  min-height: var(--target-size);
  margin-block: -8px;
  cursor: pointer;
}
.switch input {
  flex: none;
  width: 46px;
  min-height: 28px;
  padding: 3px;
  border-radius: 14px;
  background: var(--surface-control);
  appearance: none;
  cursor: inherit;
}
.switch input::before {
  content: '';
  display: block;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--foreground-secondary);
}
.switch input:checked {
  background: var(--accent);
}
.switch input:checked::before {
  margin-left: auto;
  background: var(--background);
}
:is(.switch, .choice) input:focus-visible {
  outline-offset: 2px;
}

.file-picker {
  border: 1px dashed var(--foreground-tertiary);
  border-radius: 14px;
}
.file-picker input {
  padding: 14px;
  border: 0;
  background: none;
  color: var(--foreground-secondary);
  font-size: 0.875rem;
}
.file-picker p.hint {
  display: flex;
  gap: 8px;
  margin: 14px 14px 0;
}
.file-picker .icon {
  color: var(--success);
}
::file-selector-button {
  min-height: var(--small-target-size);
  margin-right: 12px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--surface-control);
  color: var(--foreground);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

/* Safari on a phone zooms in on an input whose text is smaller than 16px. */
@media (pointer: coarse) {
  input,
  select,
  textarea {
    font-size: 1rem;
  }
}
