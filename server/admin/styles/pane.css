.pane {
  position: sticky;
  top: calc(var(--top-bar-height) + var(--gutter));
  display: flex;
  flex: none;
  flex-direction: column;
  width: 364px;
  max-height: calc(100dvh - var(--top-bar-height) - 2 * var(--gutter));
}

.pane-head {
  position: relative;
  padding: 16px 20px;
  background: var(--dusk);
  color: white;
}

.pane-head h2 {
  padding-right: 32px;
}

.pane-head p {
  color: var(--on-dark);
  font-size: 13px;
}

.pane-head .icon-button {
  position: absolute;
  top: 7px;
  right: 8px;
}

.pane > .banner {
  padding-inline: 20px;
  border-radius: 0;
}

.pane-body {
  padding: 16px 20px;
  overflow-y: auto;
  outline-offset: -2px;
}

.pane-body section + section {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

.pane-foot {
  display: grid;
  box-shadow: 0 -6px 12px rgb(0 18 51 / 5%);
  padding: 16px 20px;
  border-top: 1px solid var(--divider);
}

.pane-foot summary {
  display: flex;
}

.pane-foot details:not([open]) {
  margin-bottom: -12px;
}

.pane-foot details:first-child {
  margin-top: -12px;
}

/* One form shows at a time: opening another hides the forward move. */
.pane-foot:has(details[open]) > form,
.pane-body:has(details[open]) + .pane-foot,
details[open] .when-closed,
details:not([open]) .when-open {
  display: none;
}

dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: baseline;
  gap: 7px 16px;
  margin-top: 8px;
}

dt {
  color: var(--muted);
}

dd {
  font-weight: 700;
  text-align: right;
}

dd small {
  font-weight: 500;
}

.reveal button {
  margin-block: -12px;
}

.tracker {
  display: flex;
  margin: 14px -12px 0;
}

.tracker li {
  position: relative;
  display: grid;
  flex: 1;
  justify-items: center;
  gap: 4px;
  font-size: 12px;
}

.tracker span {
  display: grid;
  place-items: center;
  width: 30px;
  height: 30px;
  border: 1.5px solid var(--on-dark);
  border-radius: 50%;
  font-size: 13px;
  font-weight: 700;
}

.tracker li:not(:last-child)::after {
  position: absolute;
  top: 14px;
  left: calc(50% + 23px);
  width: calc(100% - 46px);
  height: 2px;
  background: var(--edge);
  content: '';
}

.tracker [aria-current='step'] {
  font-weight: 700;
}

.tracker [aria-current='step'] span {
  border-color: white;
  background: var(--primary);
}

.tracker .done span,
.tracker li.done::after {
  border-color: var(--done);
  background: var(--done);
  color: var(--night);
}

.history li {
  margin-top: 8px;
  padding-left: 12px;
  border-left: 2px solid var(--divider);
}

/* With no room beside the list, the pane takes its place. */
@media (width < 960px) {
  .pane {
    position: static;
    width: 100%;
    max-height: none;
  }

  .content:has(+ .pane) {
    display: none;
  }
}

/* A short window, or one behind an on-screen keyboard, scrolls the page instead of the pane. */
@media (height < 640px) {
  .pane {
    position: static;
    max-height: none;
  }
}
