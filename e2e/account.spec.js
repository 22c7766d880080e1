import { PASSWORD } from '../testing/firm.js';
import { button, expect, PHONE, shown, signIn, test } from './fixtures.js';
import { fill, loseAnswer, stored, tab } from './steps.js';

const PUBLIC_URL = 'https://dispatch.example';

const testWithMail = test.extend({
  environment: ({ mailbox }, use) => use({ PUBLIC_URL, SMTP_URL: mailbox.url }),
});

test(
  'changing a password ends the member’s other sign-ins, and keeps this one',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const [phone, oldPhone] = await Promise.all([open(firm.sam, PHONE), open(firm.sam, PHONE)]);
    await tab(phone, 'Settings').click();
    await button(phone, 'Change password').click();
    await fill(phone, { 'Current password': PASSWORD, 'New password': 'a better one' });
    await button(phone, 'Save').click();
    await expect(shown(phone, 'Your other devices were signed out')).toBeVisible();
    await expect(oldPhone.getByRole('alert')).toHaveText('Please sign in again');

    await firm.dispatcher.book({ driverId: firm.sam.id });
    await tab(phone, 'My Trips').click();
    await expect(shown(phone, 'Amara Okafor').first()).toBeVisible();
    await signIn(oldPhone, firm.sam, 'a better one');
    await expect(shown(oldPhone, 'Amara Okafor')).toBeVisible();
  },
);

test(
  'a locked-out member’s link works on a phone that still holds their ended sign-in',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const phone = await open(firm.sam, PHONE);
    await phone.goto('about:blank');
    await firm.operator.patch(`/members/${firm.sam.id}`, { password: 'nobody knows this' });
    const { path } = await firm.operator.post(`/members/${firm.sam.id}/link`);
    await phone.goto(path);
    await expect.poll(() => stored(phone)).not.toContain(firm.sam.email);

    await fill(phone, { 'New password': 'one of my own' });
    await button(phone, 'Save and sign in').click();
    await expect(shown(phone, 'No trips assigned')).toBeVisible();
  },
);

test(
  'a link that was spent by a try without an answer leads to Sign In',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const { path } = await firm.operator.post(`/members/${firm.sam.id}/link`);
    const phone = await open(null, PHONE, path);
    await fill(phone, { 'New password': 'one of my own' });
    await loseAnswer(phone, '**/auth/reset');
    await button(phone, 'Save and sign in').click();
    await expect(shown(phone, 'Can’t reach the server')).toBeVisible();
    await button(phone, 'Save and sign in').click();

    await button(phone, 'Sign In').click();
    await signIn(phone, firm.sam, 'one of my own');
    await expect(shown(phone, 'No trips assigned')).toBeVisible();
  },
);

test(
  'without mail, Forgot password says to ask the operator',
  { tag: '@detail' },
  async ({ open }) => {
    const phone = await open(null, PHONE, 'forgot');
    await expect(shown(phone, 'Ask your company’s operator')).toBeVisible();
    await expect(button(phone, 'Email me a link')).toHaveCount(0);
    await button(phone, 'Back to Sign In').click();
    await expect(button(phone, 'Sign In')).toBeVisible();
  },
);

testWithMail(
  'Forgot password mails a link that sets a new one',
  async ({ firm, open, mailbox }) => {
    const phone = await open(null, PHONE);
    await button(phone, 'Forgot password?').click();
    await button(phone, 'Email me a link').click();
    await expect(shown(phone, 'Required')).toBeVisible();
    await fill(phone, { Email: firm.sam.email.toUpperCase() });
    await button(phone, 'Email me a link').click();
    await expect(shown(phone, 'Check your email')).toBeVisible();

    const email = await mailbox.next();
    const link = new URL(/https:\S+/.exec(email.text)[0]);
    expect([email.to.text, link.origin]).toEqual([firm.sam.email, PUBLIC_URL]);
    await phone.goto(link.pathname + link.search);
    await fill(phone, { 'New password': 'one I remember' });
    await button(phone, 'Save and sign in').click();
    await expect(shown(phone, 'No trips assigned')).toBeVisible();
    expect((await firm.sam.call('GET', '/me')).status).toBe(401);
  },
);
