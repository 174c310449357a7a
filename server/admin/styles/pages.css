.entry {
  display: grid;
  grid-template-columns: minmax(0, 400px);
  place-content: center;
  gap: 8px;
  min-height: 100dvh;
  padding: 16px;
  background: var(--dusk);
}

.entry-top {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: white;
}

.entry-card {
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 1fr);
  padding: 28px;
}

.entry-card h1 {
  font-size: 26px;
}

.entry-card h1 + p {
  margin-top: -8px;
  color: var(--body);
  font-size: 15px;
}

.checklist h2 {
  padding: 18px 20px 4px;
  font-size: 16px;
}

.arrivals header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: 14px 16px;
  background: var(--dusk);
  color: white;
}

.arrivals h3 {
  margin-right: auto;
  font-size: 16px;
}

.arrivals table {
  table-layout: fixed;
}

.arrivals th:nth-child(2) {
  width: 40%;
}

.arrivals time {
  font-size: 20px;
  font-weight: 800;
}

.report {
  display: grid;
  gap: 14px;
  grid-template-columns: minmax(0, 1fr);
  padding: 20px;
}

.report h2 {
  font-size: 16px;
}

.report header div {
  flex: 1;
  min-width: 0;
}

.report img {
  display: block;
  width: 96px;
  height: 96px;
  border-radius: 12px;
  object-fit: cover;
}

.report footer {
  padding-top: 14px;
  border-top: 1px solid var(--divider);
}

.report-texts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
  gap: 8px;
}

.report-texts > div {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--tone-fill, var(--canvas));
}

.report-texts small {
  margin-bottom: 4px;
  color: var(--tone, var(--muted));
}

.report-texts p {
  white-space: pre-line;
  word-break: normal;
}

.reason {
  max-width: 100%;
  white-space: normal;
}
