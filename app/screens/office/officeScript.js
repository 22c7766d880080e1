// Everything in the web app that a driver doesn't need.
import './allTimezones';

export * from '../officeParts';
export { default as BookOnline } from './booking/BookOnline';
export { default as Cars } from './cars/Cars';
export { default as CompanySettings } from './company/CompanySettings';
export { default as Customer } from './customers/Customer';
export { default as Customers } from './customers/Customers';
export { default as Export } from './files/Export';
export { default as Import } from './files/Import';
export { default as Invoice } from './invoices/Invoice';
export { default as Invoices } from './invoices/Invoices';
export { default as NewInvoice } from './invoices/NewInvoice';
export { default as MessageSettings } from './MessageSettings';
export { default as Rates } from './rates/Rates';
export { default as SetUpCompany } from './SetUpCompany';
export { default as Team } from './team/Team';
export { default as TeamMember } from './team/TeamMember';
