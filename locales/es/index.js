export { default as errors } from './errors.js';
export { default as input } from './input.js';
export { default as mail } from './mail.js';
export { default as notices } from './notices.js';
export { default as ride } from './ride.js';
