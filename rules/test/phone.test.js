import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dialLink, isRealPhone, phoneEnding, phoneKey } from '../phone.js';

test('every spelling of a number has one key', () => {
  const digits = (min, max) => fc.integer({ min, max }).map(String);
  const property = fc.property(
    fc.tuple(digits(201, 989), digits(200, 999), digits(1000, 9999)),
    fc.constantFrom('', '1 ', '+1', '+1-', '011 1 ', 'Cell: ', '\u202A+1 '),
    fc.constantFrom('', ' ', '-', '.', '\u00A0', '\u2011', '–', ' / '),
    (groups, prefix, separator) => {
      assert.equal(phoneKey(prefix + groups.join(separator), 'US'), `+1${groups.join('')}`);
      assert.equal(phoneEnding(prefix + groups.join(separator)), groups.join('').slice(-6));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a number is read in the company’s country unless it has its own code, in any digits', () => {
  for (const [text, country] of [
    ['020 7946 0958', 'GB'],
    ['+44 (0)20 7946 0958', 'US'],
    ['0044 20 7946 0958', 'ES'],
    ['０２０ ７９４６ ０９５８', 'GB'],
    ['٠٢٠٧٩٤٦٠٩٥٨', 'GB'],
  ]) {
    assert.equal(phoneKey(text, country), '+442079460958', text);
    assert.equal(phoneEnding(text), '460958', text);
  }
  assert.equal(phoneKey('', 'US'), '');
});

test('a row of one digit is nobody’s number', () => {
  for (const text of ['', '000-000-0000', '+1 999 999 9999']) assert.ok(!isRealPhone(text), text);
  for (const text of ['311', '1-888-GO-LIMOS', '212 555 0148']) assert.ok(isRealPhone(text), text);
});

test('a dial link holds the number, a pause and the extension, and no other words', () => {
  for (const [text, link] of [
    ['(212) 555-0148 ext. 89', 'tel:+12125550148,89'],
    ['212-555-0148 x89', 'tel:+12125550148,89'],
    ['212-555-0148 (assistant)', 'tel:+12125550148'],
    ['212-555-0148 (after 5pm)', 'tel:+12125550148'],
    ['212-555-0148 or 917-555-0199', 'tel:+12125550148'],
    ['212-555-0148 / 917-555-0199', 'tel:+12125550148'],
    ['Room 12: 212-555-0148', 'tel:+12125550148'],
    ['311', 'tel:311'],
    ['311 dispatch', 'tel:311'],
    ['555-0148 x12', 'tel:5550148,12'],
    ['234-5678 mom', 'tel:2345678'],
    ['1-800-GO-LIMOS', 'tel:+18004654667'],
    ['800 go limos (office)', 'tel:+18004654667'],
    ['+1 (212) 555-LIMO ext. 4', 'tel:+12125555466,4'],
    ['1800MATTRESS', 'tel:+18006288737'],
  ]) {
    assert.equal(dialLink(text, 'US'), link, text);
  }
  const property = fc.property(fc.string(), fc.string(), (before, after) => {
    assert.match(dialLink(`${before}212 555 0148${after}`, 'US'), /^tel:\+?\d+(,\d+)?$/);
  });
  fc.assert(property, { seed: 1 });
});
