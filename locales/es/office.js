export { default as booking } from './booking.js';
export { default as files } from './files.js';
export { default as invoices } from './invoices.js';
export { default as mail } from './mail.js';
export { default as messages } from './messages.js';
export { default as planning } from './planning.js';
export { default as schedule } from './schedule.js';
export { default as team } from './team.js';
