button,
input,
textarea {
  min-height: var(--target);
  border: 1px solid var(--border);
  font: inherit;
  color: inherit;
  background: none;
}

button {
  width: fit-content;
  padding: 0 16px;
  border-radius: var(--pill);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

button:hover {
  background: var(--surface);
}

button:active,
button:disabled,
button[aria-disabled='true'] {
  opacity: 0.7;
}

button.main {
  border-color: var(--accent);
  color: var(--on-accent);
  background: var(--accent);
}

button[aria-pressed='true'] {
  border-color: var(--text);
  color: var(--background);
  background: var(--text);
}

input,
textarea {
  width: 100%;
  padding: 8px 12px;
  border-color: var(--muted);
  border-radius: var(--radius);
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--muted);
}

[aria-invalid='true'] {
  border-color: var(--danger);
}

.form {
  display: grid;
  gap: 12px;
  max-width: var(--form-width);
}

.field {
  display: grid;
  gap: 4px;
}

label {
  font-size: 0.875rem;
  font-weight: 600;
}

.search {
  display: flex;
  gap: 8px;
  width: min(100%, 26rem);
}

.search input {
  padding: 0 16px;
  border-radius: var(--pill);
  text-overflow: ellipsis;
}

dialog[open] {
  display: grid;
  gap: 16px;
  width: 30rem;
  max-width: calc(100% - 32px);
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  color: inherit;
  background: var(--background);
}

dialog::backdrop {
  background: var(--scrim);
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  width: fit-content;
  margin: auto;
  padding: 12px 24px;
  border-radius: var(--pill);
  color: var(--background);
  background: var(--text);
  pointer-events: none;
}
