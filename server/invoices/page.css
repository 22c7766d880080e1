body {
  max-width: 46rem;
  margin: 0 auto;
  padding: 1rem;
  color: #111;
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 1rem 2rem;
  padding: 1.25rem;
  border-radius: 1rem;
  background: #0b2633;
  color: #fff;
}
h1,
h2,
p {
  margin: 0;
}
h1,
h2 {
  font-size: 1.375rem;
}
h1 {
  color: #ffc107;
}
section,
table,
.note {
  margin-top: 1.5rem;
}
section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
}
small {
  display: block;
  color: #555;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.5rem 0;
  text-align: left;
  vertical-align: top;
}
tr {
  break-inside: avoid;
}
tr > :last-child {
  padding-left: 1rem;
  text-align: right;
  white-space: nowrap;
}
thead tr,
tbody tr {
  border-bottom: 1px solid #ccc;
}
/* A footer group would be printed again on every sheet. */
tfoot {
  display: table-row-group;
}
tfoot th {
  font-weight: inherit;
  text-align: right;
}
.main {
  font-weight: 700;
}
.note {
  white-space: pre-line;
}
.state {
  padding: 0.25rem 1rem;
  border: 1px solid;
  border-radius: 1.25rem;
}
.paid {
  color: #1b6e20;
}
.void {
  color: #b3261e;
}
a {
  display: block;
  margin-top: 1rem;
  padding: 0.875rem;
  border-radius: 0.625rem;
  background: #ffc107;
  color: #000;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
@media print {
  header {
    padding: 0;
    background: none;
  }
  header,
  h1 {
    color: inherit;
  }
  a {
    display: none;
  }
}
