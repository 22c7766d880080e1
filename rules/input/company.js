import { isSupportedCountry } from 'libphonenumber-js/min';
import * as v from 'valibot';
import { hasKnownFlightBlanks, namesFlight } from '../flightLink.js';
import { LIMITS } from '../limits.js';
import { findTimezone } from '../time.js';
import { DEFAULT_RATES } from './billing.js';
import * as field from './fields.js';

export const COMPANY_DEFAULTS = {
  country: 'US',
  currency: DEFAULT_RATES.currency,
  dispatchPhone: '',
  permitNumber: '',
  flightLink: '',
  vehicleTypes: ['Sedan', 'SUV', 'Van', 'Stretch', 'Minicoach'],
  leadMinutes: 30,
};

const entries = {
  name: field.requiredText(LIMITS.name),
  timezone: v.pipe(
    field.requiredText(LIMITS.name),
    v.transform(findTimezone),
    v.string('input.timezone'),
  ),
  country: v.pipe(
    field.text(LIMITS.name),
    v.toUpperCase(),
    v.check(isSupportedCountry, 'input.country'),
  ),
  dispatchPhone: v.nullable(field.phone, ''),
  permitNumber: v.nullable(field.text(LIMITS.name), ''),
  flightLink: v.pipe(
    v.nullable(field.linkOrBlank, ''),
    v.check(hasKnownFlightBlanks, 'settings.company.flightBlanks'),
    v.check((link) => link === '' || namesFlight(link), 'settings.company.flightMissing'),
  ),
  vehicleTypes: v.pipe(
    field.list(field.requiredText(LIMITS.vehicleType), LIMITS.vehicleTypes),
    v.transform((types) => [...new Set(types)]),
  ),
  leadMinutes: field.wholeNumber(0, LIMITS.leadMinutes),
  gapMinutes: field.wholeNumber(0, 8 * 60),
  shiftHours: field.wholeNumber(1, 48),
};

const rename = v.object({ from: field.text(LIMITS.name), to: field.text(LIMITS.name) });

export const companyChangeInput = v.partial(
  v.object({ ...entries, renamedTypes: field.list(rename, LIMITS.vehicleTypes) }),
);

export const newCompanyInput = v.object({
  name: entries.name,
  timezone: entries.timezone,
  country: v.optional(entries.country),
  operator: field.requiredText(LIMITS.name),
  email: field.email,
  password: field.newPassword,
  drives: v.optional(v.boolean(), false),
});

export const setupInput = v.object({ ...newCompanyInput.entries, token: field.token });
