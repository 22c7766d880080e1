import { createBillingFormats } from '../../locales/billingFormats.js';
import { line } from '../../locales/formats.js';

export function invoiceEmail(invoice, link, locale) {
  const { number, issuer, currency } = invoice;
  const { money, due } = createBillingFormats(locale, issuer, currency);
  const words = {
    number,
    company: issuer.name,
    total: money(invoice.total),
    balance: line(money(invoice.balance), invoice.balance > 0 && due(invoice)),
    link,
  };
  return {
    subject: locale.t('invoices.mail.subject', words),
    text: locale.t('invoices.mail.text', words),
  };
}
