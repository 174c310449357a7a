.button,
.text-button,
.icon-button,
.language-link {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  border-radius: 12px;
  font-weight: 700;
}

.button {
  padding: 0 16px;
  background: var(--tone-fill, var(--fill));
  color: var(--tone, var(--ink));
}

.button:hover,
.language-link:hover {
  filter: brightness(0.97);
}

.button:active,
.language-link:active {
  filter: brightness(0.92);
}

.button.primary {
  background: var(--primary);
  color: white;
  font-size: 15px;
}

.pane-foot .button,
.entry .button {
  min-height: 48px;
}

.button.primary:active {
  background: var(--primary-pressed);
}

.text-button,
.link {
  color: var(--accent);
  font-weight: 700;
}

.text-button:is(:hover, :active),
.link:is(:hover, :active) {
  text-decoration: underline;
}

.icon-button:is(:hover, :active) {
  background: var(--glass);
}

.language-link {
  padding: 0 14px;
  border-radius: 22px;
  background: var(--tint);
  color: var(--accent);
}

.search {
  display: flex;
  width: 300px;
  border-radius: 12px;
  background: var(--fill);
}

.search button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-size);
  height: var(--touch-size);
  color: var(--muted);
}

.search input {
  flex: 1;
  min-width: 0;
  padding-right: 8px;
  outline: none;
}

.search:has(input:focus) {
  outline: 2px solid var(--primary);
}

::placeholder {
  color: var(--muted);
  font-weight: 500;
}

.field label {
  display: grid;
  padding: 8px 12px;
  border: 1px solid var(--edge);
  border-radius: 12px;
  color: var(--muted);
  font-size: 12px;
}

/* Below 16px, iOS zooms the page when a field takes focus. */
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 24px;
  outline: none;
  color: var(--ink);
  font-size: 16px;
  resize: vertical;
}

.field label:focus-within {
  border-color: var(--primary);
  box-shadow: inset 0 0 0 1px var(--primary);
  color: var(--accent);
}

.field label:has([readonly]) {
  border-color: var(--divider);
  background: var(--canvas);
}

.field small {
  padding: 4px 4px 0;
}

.field:has([aria-invalid='true']) :is(label, small) {
  border-color: var(--danger);
  color: var(--danger);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--touch-size);
  margin: -6px 0;
  color: var(--body);
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

/* A popover's backdrop lets clicks through to the buttons behind it. */
body:has(:popover-open) {
  pointer-events: none;
}

dialog {
  pointer-events: auto;
  width: min(400px, 90vw);
  margin: auto;
  padding: 24px;
  border: 0;
  color: inherit;
  font-size: 15px;
}

dialog::backdrop {
  background: rgb(0 18 51 / 50%);
}

dialog .cluster {
  justify-content: flex-end;
  margin-top: 20px;
}
