.import-figures {
  display: flex;
  flex-wrap: wrap;
  column-gap: clamp(24px, 6vw, 72px);
}
.sample-table :is(th, td) {
  white-space: nowrap;
}
.problem-table td {
  vertical-align: top;
}
.problem-table td:first-child {
  width: 3.5rem;
  font-weight: 700;
}
.problem-table td:last-child {
  padding-right: 0;
  overflow-wrap: anywhere;
}
:is(.sample-table, .problem-table) tr:last-child td {
  border-bottom: 0;
}
