<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>Invoice 1 · Harbor Black Car</title>
        <style>body {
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
</style>
      </head>
      <body>
        <header>
          <div>
            <h1>Invoice 1</h1>
            <p>Mar 10, 2027</p>
          </div>
          <div>
            <h2>Harbor Black Car</h2>
            <p></p>
          </div>
        </header>
        <main>
          <section>
            <p><small>Billed to</small><strong>Northgate Capital</strong></p>
            <strong class="state unpaid">Unpaid</strong>
          </section>
          <table>
            <thead>
              <tr>
                <th scope="col">Description</th>
                <th scope="col">Amount (USD)</th>
              </tr>
            </thead>
            <tbody>
              <tr>
        <td>JFK to Manhattan<small>Trip #1001 · Mar 10, 2027 · Booked 3:00 PM (1 h) · Actual 3:13 PM (5 min) · Wait 12 min</small></td>
        <td>$185.00</td>
      </tr><tr>
        <td>Tolls<small></small></td>
        <td>$11.50</td>
      </tr>
            </tbody>
            <tfoot>
              <tr class="">
        <th scope="row">Subtotal</th>
        <td>$196.50</td>
      </tr><tr class="">
        <th scope="row">Tax at 8.875%</th>
        <td>$17.44</td>
      </tr><tr class="main">
        <th scope="row">Total</th>
        <td>$213.94</td>
      </tr><tr class="">
        <th scope="row">Card · Mar 10, 2027</th>
        <td>-$100.00</td>
      </tr><tr class="main">
        <th scope="row">Left to pay</th>
        <td>$113.94</td>
      </tr>
            </tfoot>
          </table>
          <a href="https://pay.example.com/harbor?amount&#61;113.94&#38;ref&#61;1">Pay by card</a>
          <p class="note">Due in 30 days</p>
        </main>
      </body>
    </html>