import { button, expect, PHONE, shown, test } from './fixtures.js';

const iphone = (version) => ({
  ...PHONE,
  alerts: true,
  permissions: ['screen-wake-lock'],
  userAgent: `Mozilla/5.0 (iPhone; CPU iPhone OS ${version} like Mac OS X) Mobile/15E148`,
});

/** Runs in the page: Safari's rule that sound and a wake lock each start only with a touch. */
function behaveLikeHomeScreenApp() {
  navigator.standalone = true;
  delete Navigator.prototype.vibrate;
  let wasTouched = false;
  addEventListener('click', () => (wasTouched = true), true);
  Object.defineProperty(navigator, 'userActivation', { get: () => ({ isActive: wasTouched }) });

  const request = navigator.wakeLock.request.bind(navigator.wakeLock);
  navigator.wakeLock.request = async (type) => {
    if (!wasTouched) throw new DOMException('Permission was denied', 'NotAllowedError');
    return (window.lock = await request(type));
  };

  window.sound = { state: 'suspended', heard: 0 };
  Object.defineProperty(AudioContext.prototype, 'state', { get: () => window.sound.state });
  AudioContext.prototype.resume = async () => {
    if (/click|touchend/.test(window.event?.type)) window.sound.state = 'running';
  };
  const { start } = OscillatorNode.prototype;
  OscillatorNode.prototype.start = function () {
    if (window.sound.state === 'running') window.sound.heard += 1;
    start.call(this);
  };
}

test(
  'on an iPhone’s home screen the chime sounds, and the sign stays lit or says that it can’t',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const ride = await firm.dispatcher.book({ driverId: firm.sam.id });
    async function reloadedSign(version) {
      const phone = await open(firm.sam, iphone(version));
      await phone.addInitScript(behaveLikeHomeScreenApp);
      await phone.goto(`trip/${ride.id}/sign`);
      return phone;
    }

    const phone = await reloadedSign('18_4');
    await button(phone, 'Keep the screen lit').tap();
    await expect.poll(() => phone.evaluate(() => window.lock?.released)).toBe(false);
    await expect(button(phone, 'Keep the screen lit')).toHaveCount(0);
    await expect(phone).toHaveURL(/sign$/);

    await phone.evaluate(() => (window.sound.state = 'interrupted'));
    await phone.getByRole('button', { name: 'Close the sign' }).tap();
    await expect(shown(phone, 'Live', { exact: true })).toBeVisible();
    await firm.dispatcher.edit(ride, { passengerCount: 3 });
    await expect.poll(() => phone.evaluate(() => window.sound.heard)).toBe(1);

    await expect(shown(await reloadedSign('17_6_1'), 'This phone may dim the sign')).toBeVisible();
  },
);
