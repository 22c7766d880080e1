import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { flightUrl } from '../flightLink.js';
import { check } from '../input/check.js';
import { companyChangeInput } from '../input/company.js';
import { splitAtPhones, writtenPhone } from '../phoneText.js';

const urlOf = (flightLink, flightNumber) =>
  flightUrl(
    { flightLink, timezone: 'America/New_York' },
    { flightNumber, pickupAt: '2090-06-21T03:30:00.000Z' },
  );

test('a flight fills the operator’s link however it was typed, with the company’s date', () => {
  const link = 'https://flights.example/{airline}/%7BNumber%7D?id={flight}&on={date}';
  for (const typed of ['DL47', 'dl 47', 'DL-0047', 'DL #47', 'Delta DL 47 T4'])
    assert.equal(urlOf(link, typed), 'https://flights.example/DL/47?id=DL47&on=2090-06-20', typed);
  const parts = 'https://flights.example/{airline}/{number}';
  assert.equal(urlOf(parts, 'B61234'), 'https://flights.example/B6/1234');
  assert.equal(urlOf(parts, '9w 12'), 'https://flights.example/9W/12');
  assert.equal(urlOf(parts, 'BAW 117'), 'https://flights.example/BAW/117');
});

test('other text stays text in the link, or gives none where the link needs its parts', () => {
  const search = 'https://flights.example/?q={flight}';
  assert.equal(urlOf(search, 'Delta&x=/'), 'https://flights.example/?q=Delta%26x%3D%2F');
  assert.equal(urlOf(search, 'N605AB'), 'https://flights.example/?q=N605AB');
  assert.equal(urlOf(search, 'N605A'), 'https://flights.example/?q=N605A');
  assert.equal(urlOf(search, 'Korean Air 81'), 'https://flights.example/?q=Korean%20Air%2081');
  assert.equal(urlOf('https://flights.example/{airline}/{number}', 'Delta 47'), null);
  assert.equal(urlOf(search, ''), null);
  assert.equal(urlOf(undefined, 'DL 47'), null);
});

test('a flight link must be a web page that names the flight', () => {
  const read = (flightLink) => check(companyChangeInput, { flightLink });
  assert.equal(read(' a.example/{flight} ').value.flightLink, 'https://a.example/{flight}');
  assert.equal(read('').value.flightLink, '');
  for (const link of [
    'javascript:alert({flight})',
    'https://{flight}.example/',
    'https://a.example/DL47',
    'https://a.example/{flight}/{gate}',
  ])
    assert.ok(read(link).refusal.fields.flightLink, link);
});

test('a phone number is shown as people write it, and nothing beside it is lost', () => {
  for (const [typed, country, shown] of [
    ['2125550148', 'US', '(212) 555-0148'],
    ['+1.212.555.0148 x12', 'CA', '(212) 555-0148 ext. 12'],
    ['+442079460958', 'US', '+44 20 7946 0958'],
    ['+442079460958', 'GB', '020 7946 0958'],
    ['+442079460958', undefined, '+44 20 7946 0958'],
  ])
    assert.equal(writtenPhone(typed, country), shown);
  for (const typed of ['', '555-0148', '2125550148 after 5pm', '2125550148 / 9175550123'])
    assert.equal(writtenPhone(typed, 'US'), typed);
});

test('notes split at their phone numbers, and join up again whole', () => {
  const notes = 'Gate 4471 on 06/20/2090, $1,250.00. Ring 917.555.0123 x4 or +44 20 7946 0958.';
  const phones = splitAtPhones(notes, 'US').filter(({ isPhone }) => isPhone);
  assert.deepEqual(
    phones.map(({ text }) => text),
    ['917.555.0123 x4', '+44 20 7946 0958'],
  );

  const pieces = fc.array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('(212) 555-0148')));
  fc.assert(
    fc.property(pieces, (words) => {
      const parts = splitAtPhones(words.join(' '), 'US');
      assert.equal(parts.map(({ text }) => text).join(''), words.join(' '));
    }),
    { seed: 12 },
  );
});
