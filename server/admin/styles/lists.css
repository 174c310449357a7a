.counts {
  display: flex;
  gap: 8px;
}

.counts a {
  display: grid;
  flex: 1 1 auto;
  padding: 10px 12px;
  border: 2px solid transparent;
  border-radius: 16px;
}

.counts span {
  color: var(--muted);
  font-size: 12px;
  white-space: nowrap;
}

.counts b {
  font-size: 26px;
  font-weight: 800;
  line-height: 32px;
}

.counts a:hover {
  border-color: var(--divider);
}

.counts a[aria-current='true'] {
  --muted: var(--accent);
  border-color: var(--primary);
  color: var(--accent);
}

.toolbar,
.pager {
  display: flex;
  align-items: center;
  gap: 8px;
}

.toolbar {
  flex-wrap: wrap;
}

.toolbar .intro {
  flex: 1;
}

.toolbar-end {
  margin-left: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th {
  color: var(--muted);
  font-size: 12px;
  text-align: left;
}

th,
td {
  padding: 12px 8px;
}

td :is(a, b, small) {
  overflow-wrap: anywhere;
}

tr > :first-child {
  padding-left: 16px;
}

tr > :last-child {
  padding-right: 16px;
}

tbody tr {
  scroll-margin-top: 60vh;
  position: relative;
  border-top: 1px solid var(--divider);
}

tr:has(.row-link):hover {
  background: var(--canvas);
}

tbody tr:has(.row-link)[aria-current='true'] {
  background: var(--tint);
  box-shadow: inset 3px 0 var(--primary);
}

.row-link {
  font-weight: 700;
}

/* Makes the whole row the link's target. */
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.pill + small {
  margin-top: 2px;
}

.fulfilment b {
  white-space: nowrap;
}

.fulfilment small {
  max-width: max(18cqw, 116px);
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.flag {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--accent);
  font-weight: 700;
}

.flag .icon {
  width: 12px;
  height: 12px;
}

.rows li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 12px 20px;
}

.rows li + li,
.card > .pager {
  border-top: 1px solid var(--divider);
}

.rows p {
  flex: 1 1 200px;
  min-width: 0;
}

.pager {
  min-height: 52px;
  padding: 8px 16px;
}

.pager small {
  margin-right: auto;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 64px 24px;
  color: var(--body);
  text-align: center;
}

.empty > .icon {
  width: 56px;
  height: 56px;
  padding: 14px;
  border-radius: 16px;
  background: var(--tint);
  color: var(--accent);
}

@container (width < 600px) {
  .optional {
    display: none;
  }

  .counts {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
  }
}

@container (width < 460px) {
  .secondary,
  td .avatar {
    display: none;
  }
}
