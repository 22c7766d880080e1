import { PASSWORD } from '../testing/firm.js';
import { button, expect, PHONE, shown, test } from './fixtures.js';
import { fill, row, tab } from './steps.js';

test('a phone from Spain gets Spanish, server errors included, and keeps its 24-hour clock in English', async ({
  firm,
  open,
}) => {
  await firm.dispatcher.book({ driverId: firm.sam.id, pickupAt: '2090-06-20T18:30:00Z' });
  const phone = await open(null, { ...PHONE, locale: 'es-ES' });
  await fill(phone, { Correo: firm.sam.email, Contraseña: 'no es esta' });
  await button(phone, 'Iniciar sesión').click();
  await expect(phone.getByRole('alert')).toHaveText('Correo o contraseña incorrectos');
  await fill(phone, { Contraseña: PASSWORD });
  await button(phone, 'Iniciar sesión').click();
  await phone.getByRole('tab', { name: 'Próximos' }).click();
  await expect(shown(phone, 'martes, 20 de junio')).toBeVisible();
  await expect(row(phone, 'Amara Okafor')).toContainText('14:30');

  await tab(phone, 'Ajustes').click();
  await row(phone, 'Idioma').click();
  await phone.getByRole('radio', { name: 'English' }).click();
  await button(phone, 'Change password').click();
  await fill(phone, { 'Current password': 'not this one', 'New password': PASSWORD });
  await button(phone, 'Save').click();
  await expect(shown(phone, 'That is not your current password')).toBeVisible();

  await phone.goto('trips');
  await phone.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(row(phone, 'Amara Okafor')).toContainText('14:30');
  await expect(phone.locator('html')).toHaveAttribute('lang', 'en');
});
