import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CONTACT_PARTS } from '../customer/contact.js';
import { mergedProfile } from '../customer/profile.js';
import { filledIn, whoseRide } from '../customer/whoseRide.js';

const parts = {
  name: fc.constantFrom('Ana López', 'Ben Ito'),
  phone: fc.constantFrom('', '212 555 0160', '212 555 0160 x101', '646 555 0177'),
  email: fc.constantFrom('', 'ana@example.com', 'desk@example.com'),
};
const anyContact = fc.record(parts);
const profile = fc.record(
  {
    ...parts,
    id: fc.uuid(),
    notes: fc.constantFrom('', 'Net 30', 'Still water'),
    optedOut: fc.boolean(),
    emailFromVisitor: fc.constant(false),
  },
  { noNullPrototype: true },
);
const books = fc.uniqueArray(profile, { selector: ({ id }) => id, maxLength: 5 });
const holds = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 300 });

test('a ride goes to a profile exactly when they share a name and a phone or email, or the name is all it has and is unique', () => {
  holds(anyContact, books, fc.boolean(), (contact, profiles, isVisitor) => {
    const found = whoseRide({ contact, profiles, isVisitor, country: 'US' });
    const namesakes = profiles.filter(({ name }) => name === contact.name);
    const given = ['phone', 'email'].filter((part) => contact[part]);
    const fitting = namesakes.filter((it) =>
      given.length > 0
        ? given.some((part) => it[part] === contact[part])
        : namesakes.length === 1 && !isVisitor,
    );
    assert.equal(Boolean(found), fitting.length > 0);
    if (!found) return;
    assert.ok(fitting.some(({ id }) => id === found.id));
    assert.equal(found.matchedOnlyBy, given.length > 0 ? null : 'name');
  });
});

test('an edit that leaves the customer’s fields alone keeps the customer, whoever else fits', () => {
  holds(anyContact, profile, books, (contact, current, profiles) => {
    const found = whoseRide({ contact, earlier: contact, current, profiles, country: 'US' });
    assert.equal(found.id, current.id);
  });
});

test('a ride only fills a profile’s blanks, and a visitor’s changes nothing', () => {
  holds(anyContact, profile, (contact, known) => {
    const filled = filledIn(known, contact, []);
    for (const part of CONTACT_PARTS) assert.equal(filled[part], known[part] || contact[part]);
    assert.deepEqual(filledIn(known, contact, CONTACT_PARTS), known);
  });
});

test('a merge keeps every detail, note and opt-out of both profiles', () => {
  holds(profile, profile, (kept, duplicate) => {
    const merged = mergedProfile(kept, duplicate, 'US');
    for (const { name, phone, email, notes } of [kept, duplicate]) {
      for (const value of [name, phone, email, notes])
        assert.ok(JSON.stringify(merged).includes(value), value);
    }
    assert.equal(merged.optedOut, kept.optedOut || duplicate.optedOut);
  });
});
