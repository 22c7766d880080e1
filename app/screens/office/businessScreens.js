export { default as BookOnline } from './booking/BookOnline';
export { default as Customer } from './customers/Customer';
export { default as Customers } from './customers/Customers';
export { default as Invoice } from './invoices/Invoice';
export { default as Invoices } from './invoices/Invoices';
export { default as NewInvoice } from './invoices/NewInvoice';
export { default as Rates } from './rates/Rates';
