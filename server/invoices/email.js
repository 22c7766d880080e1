import { createBillingFormats } from '../../locales/billingFormats.js';

export function invoiceEmail(invoice, link, locale) {
  const { number, issuer, currency } = invoice;
  const { money } = createBillingFormats(locale, issuer, currency);
  const words = {
    number,
    company: issuer.name,
    total: money(invoice.total),
    balance: money(invoice.balance),
    link,
  };
  return {
    subject: locale.t('invoices.mail.subject', words),
    text: locale.t('invoices.mail.text', words),
  };
}
