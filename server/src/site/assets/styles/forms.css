.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 12rem), 1fr));
  gap: 16px 12px;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
label,
legend {
  padding: 0;
  font-weight: 700;
}
legend {
  margin-bottom: 6px;
}
.field-optional {
  color: var(--text-muted);
  font-weight: 500;
}
.field-error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 700;
}
/* A form's message would only repeat the errors beside its fields. */
form:has(.field-error) > [role='alert'] {
  display: none;
}
input,
select,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1.5px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}
select {
  padding-right: 32px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 19px
      center / 5px 5px no-repeat,
    linear-gradient(135deg, currentColor 50%, transparent 50%) right 14px
      center / 5px 5px no-repeat var(--card);
  text-overflow: ellipsis;
}
textarea {
  resize: vertical;
}
:is(input, select, textarea):focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
select:disabled {
  background-color: var(--page);
}
[aria-invalid],
[aria-invalid]:focus-visible {
  outline-color: var(--danger);
  border-color: var(--danger);
}
[type='radio'],
[type='checkbox'] {
  flex: none;
  width: 22px;
  height: 22px;
  min-height: 0;
  accent-color: var(--accent);
}
[type='file'] {
  padding: 6px;
  border-style: dashed;
  color: var(--text-muted);
}
::file-selector-button {
  min-height: 38px;
  margin-right: 12px;
  padding: 0 14px;
  border: 0;
  border-radius: 8px;
  background: var(--accent-tint);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

/* A label around a radio button or a checkbox. */
.choice {
  display: flex;
  gap: 12px;
  padding: 14px;
  border: 1.5px solid var(--border);
  border-radius: 12px;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-tint);
}
.choice .hint {
  display: block;
  font-weight: 500;
}
