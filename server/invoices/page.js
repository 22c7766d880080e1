// `html` escapes every value, except those after a "!", which are this file's own markup.
import { readFileSync } from 'node:fs';
import { html } from 'ghtml';
import { createBillingFormats } from '../../locales/billingFormats.js';
import { stateOf } from '../../rules/billing/invoice.js';
import { paymentUrl } from '../../rules/billing/paymentLink.js';

// A browser hashes the style with its line ends made "\n", whatever a checkout has made of them.
export const STYLE = readFileSync(new URL('./page.css', import.meta.url), 'utf8').replaceAll(
  '\r',
  '',
);

const pageWith = (language, title, body) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        !${`<style>${STYLE}</style>`}
      </head>
      <body>
        !${body}
      </body>
    </html>`;

export function missingInvoicePage({ t, language }) {
  const title = t('invoices.missing');
  const body = html`<header><h1>${title}</h1></header>
    <main><p class="note">${t('invoices.missingHint')}</p></main>`;
  return pageWith(language, title, body);
}

const linesBelow = (text) => (text ? text.split('\n').map((row) => html`<br />${row}`) : '');

export function invoicePage(invoice, paymentLink, locale) {
  const { t, language } = locale;
  const { issuer, currency, number, customerName } = invoice;
  const formats = createBillingFormats(locale, issuer, currency);
  const title = t('invoices.numbered', { number });
  const state = stateOf(invoice);
  const address = linesBelow(invoice.billTo);

  const lines = invoice.lines.map(
    (line) =>
      html`<tr>
        <td>${line.description}<small>${formats.lineDetail(line)}</small></td>
        <td>${formats.money(line.amount)}</td>
      </tr>`,
  );
  const sums = [
    ...formats.totalRows(invoice),
    ...formats.paymentRows(invoice),
    formats.balanceRow(invoice),
  ].map(
    ({ label, text, isMain }) =>
      html`<tr class="${isMain ? 'main' : ''}">
        <th scope="row">${label}</th>
        <td>${text}</td>
      </tr>`,
  );
  const payButton =
    paymentLink && state === 'unpaid'
      ? html`<a href="${paymentUrl(paymentLink, invoice)}">${t('invoices.payByCard')}</a>`
      : '';

  return pageWith(
    language,
    `${title} · ${issuer.name}`,
    html`<header>
        <div>
          <h1>${title}</h1>
          <p>${formats.fullDate(invoice.issuedAt)}!${linesBelow(formats.due(invoice))}</p>
        </div>
        <div>
          <h2>${issuer.name}</h2>
          <p>${issuer.dispatchPhone}</p>
        </div>
      </header>
      <main>
        <section>
          <p><small>${t('invoices.billTo')}</small><strong>${customerName}</strong>!${address}</p>
          <strong class="state ${state}">${t(`invoices.state.${state}`)}</strong>
        </section>
        <table>
          <thead>
            <tr>
              <th scope="col">${t('invoices.description')}</th>
              <th scope="col">${t('invoices.amount', { currency })}</th>
            </tr>
          </thead>
          <tbody>
            !${lines}
          </tbody>
          <tfoot>
            !${sums}
          </tfoot>
        </table>
        !${payButton}
        <p class="note">${invoice.note}</p>
      </main>`,
  );
}
