/* Wrap a table in .table-scroll, with tabIndex 0, a region role and a label. */
.table-scroll {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  overflow-wrap: normal;
}
th,
td {
  padding: 10px 16px 10px 0;
  border-bottom: var(--divider);
  text-align: left;
}
th {
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 700;
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(6.5rem, 1fr));
  gap: 12px;
}
.figures dt {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.figures dd {
  font-size: 1.625rem;
  font-weight: 800;
}

.card-figure {
  display: grid;
  gap: 12px;
  justify-self: center;
  width: min(100%, 20rem);
}
.card-figure figcaption {
  text-align: center;
}

.steps {
  display: grid;
  gap: 28px;
}
.steps li {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  counter-increment: step;
}
.steps h2 {
  display: flex;
  align-items: center;
  gap: 10px;
}
.steps h2::before {
  content: counter(step);
  flex: none;
  font-size: 1rem;
  width: 28px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--card);
  font-weight: 800;
  line-height: 28px;
  text-align: center;
}
.key-value {
  justify-self: start;
  padding: 8px 14px;
  border-radius: 12px;
  background: var(--page);
  font-weight: 700;
  user-select: all;
}
.brand-code {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: 0.15em;
}
.share-link {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 52px;
  padding: 4px 8px 4px 14px;
  border-radius: 12px;
  background: var(--page);
}
.share-link .button {
  flex: none;
}

.tabs {
  display: flex;
  justify-self: start;
  padding: 4px;
  border-radius: 14px;
  background: rgb(34 27 46 / 5%);
}
.tabs a {
  padding: 10px 24px;
  border-radius: 10px;
  color: var(--text-muted);
  font-weight: 700;
  text-decoration: none;
}
.tabs a[aria-current] {
  background: var(--card);
  color: var(--primary);
  box-shadow: var(--shadow);
}
.search {
  display: flex;
  gap: 8px;
}
