import { headroomOf, signPieces } from '../rules/sign.js';
import { button, DESKTOP, expect, PHONE, shown, test } from './fixtures.js';

const TABLET = { ...PHONE, viewport: { width: 1180, height: 820 } };

const TEXTS = [
  'W',
  'Ng',
  'Amara Okafor',
  'Wolfeschlegelsteinhausenbergerdorff',
  'W'.repeat(60),
  'Anne-Marie Featherstonehaugh-Cholmondeley',
  'Bellweather Tours welcomes the Lindqvist family of Stockholm',
  'Ễ',
  'NGUYỄN Thị Ặng',
  'Z\u0301\u0302\u0303oe\u0323\u0324\u0325',
  '王小明',
  '热烈欢迎上海国际贸易有限公司代表团全体成员莅临纽约参观访问',
  'عبد الرحمن بن محمد آل سعود',
  'אברהם בן־דוד כהן',
  'สมศักดิ์ ปิ่นแก้ว',
  '👨‍👩‍👧‍👦 García 🇪🇸',
];

const signOn = (page) => page.getByRole('button', { name: /Close the sign$/ });

/** The lines and the box around them. `size` is in pixels. */
const layoutOf = (sign) =>
  sign.evaluate((root) => {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const lines = [];
    const boxes = [];
    while (walker.nextNode()) {
      const range = document.createRange();
      range.selectNode(walker.currentNode);
      lines.push(walker.currentNode.data);
      boxes.push(range.getBoundingClientRect());
    }
    const span = (from, to) =>
      Math.max(...boxes.map((box) => box[to])) - Math.min(...boxes.map((box) => box[from]));
    const line = walker.currentNode.parentElement;
    const isSideways = innerHeight > innerWidth;
    return {
      lines,
      size: parseFloat(getComputedStyle(line).fontSize),
      width: isSideways ? span('top', 'bottom') : span('left', 'right'),
      height: line.parentElement.offsetHeight,
    };
  });

/** How far the nearest lit pixel is from an edge of the screen, which is 0 if a letter is cut. */
const inkMarginOf = async (page) =>
  page.evaluate(
    async (png) => {
      const picture = await createImageBitmap(
        new Blob([Uint8Array.from(atob(png), (c) => c.charCodeAt())]),
      );
      const { width, height } = picture;
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.drawImage(picture, 0, 0);
      const { data } = canvas.getImageData(0, 0, width, height);
      let margin = NaN;
      for (let y = 0; y < height; y += 1) {
        for (let x = 0; x < width; x += 1) {
          const distance = Math.min(x, y, width - 1 - x, height - 1 - y);
          if (data[(y * width + x) * 4] > 0 && !(margin <= distance)) margin = distance;
        }
      }
      return margin;
    },
    (await page.screenshot()).toString('base64'),
  );

function expectLargestFit(layout, text, { width, height }) {
  // Each line is a run of whole pieces.
  const pieces = signPieces(text).map((piece) => piece.text);
  const lines = layout.lines.map((line) => line.replaceAll(' ', ''));
  const endsOf = (parts) => parts.map((_, index) => parts.slice(0, index + 1).join(''));
  expect(endsOf(pieces), text).toEqual(expect.arrayContaining(endsOf(lines)));
  expect(lines.join(''), text).toBe(pieces.join(''));

  const share = Math.max(
    layout.width / Math.max(width, height),
    (layout.height + 2 * headroomOf(text) * layout.size) / Math.min(width, height),
  );
  expect(share, `${text} fits`).toBeLessThanOrEqual(1);
  expect(share * 1.1, `${text} would not fit 10% larger`).toBeGreaterThan(1);
}

async function expectToFill(page, text) {
  const sign = signOn(page);
  await expect(sign).toHaveAccessibleName(`${text}. Close the sign`);
  await expect(sign.locator('[aria-hidden]')).toBeEmpty();
  await expect(async () =>
    expectLargestFit(await layoutOf(sign), text, page.viewportSize()),
  ).toPass({ timeout: 10_000 });
  await expect.poll(() => inkMarginOf(page), `${text} is whole`).toBeGreaterThan(0);
}

for (const [name, device] of Object.entries({ phone: PHONE, tablet: TABLET, desktop: DESKTOP })) {
  test(
    `on a ${name} the sign follows the office’s edits, each as large as fits`,
    { tag: '@detail' },
    async ({ firm, open }) => {
      const ride = await firm.dispatcher.book({ driverId: firm.sam.id });
      const page = await open(firm.sam, device);
      await button(page, 'Show Sign').click();
      for (const signText of TEXTS) {
        await firm.dispatcher.edit(ride, { signText });
        await expectToFill(page, signText);
      }
    },
  );
}

/** Keeps the browser's real wake locks where the test can look at them. */
const watchWakeLocks = (page) =>
  page.evaluate(() => {
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    window.wakeLocks = [];
    navigator.wakeLock.request = async (type) => {
      window.wakeLocks.push(await request(type));
      return window.wakeLocks.at(-1);
    };
  });

const screenState = (page) =>
  expect.poll(() =>
    page.evaluate(() => ({
      isAwake: window.wakeLocks.some((lock) => !lock.released),
      isFullScreen: Boolean(document.fullscreenElement),
    })),
  );

const HELD = { isAwake: true, isFullScreen: true };
const RESTORED = { isAwake: false, isFullScreen: false };

test('acceptance check 7: Show Sign fills a landscape screen with the name and keeps it awake, until any way out', async ({
  firm,
  open,
}) => {
  const ride = await firm.dispatcher.book({ driverId: firm.sam.id });
  await firm.dispatcher.setStatus(ride, 'waiting_at_pickup');
  const page = await open(firm.sam, { ...PHONE, permissions: ['screen-wake-lock'] });
  await watchWakeLocks(page);
  await button(page, 'Details').click();

  const waysOut = [
    () => signOn(page).tap(),
    () => page.goBack(),
    () => firm.dispatcher.setStatus(ride, 'cancelled'),
  ];
  for (const leave of waysOut) {
    await button(page, 'Show Sign').click();
    await expectToFill(page, 'Amara Okafor');
    await screenState(page).toEqual(HELD);
    await leave();
    await expect(page.getByRole('heading', { name: 'Trip #1001' })).toBeVisible();
    await screenState(page).toEqual(RESTORED);
  }
});

test(
  'offline, the sign shows with no banner over it, and a double tap that closes it adds no step',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const ride = await firm.dispatcher.book({ driverId: firm.sam.id });
    const page = await open(firm.sam, PHONE, `trip/${ride.id}`);
    await expect(button(page, 'Mark On The Way')).toBeEnabled();
    await page.context().setOffline(true);
    await expect(shown(page, /^Offline/).first()).toBeVisible();
    const { x, y } = await button(page, 'Mark On The Way').boundingBox();

    await button(page, 'Show Sign').click();
    await expectToFill(page, 'Amara Okafor');
    await expect(shown(page, /^Offline/)).toHaveCount(0);
    await page.mouse.dblclick(x + 20, y + 20);
    await expect(button(page, 'Mark On The Way')).toBeEnabled();
  },
);

test(
  'the sign text follows the passenger’s name until it is edited, and a very long name still books',
  { tag: '@detail' },
  async ({ firm, open }) => {
    const ride = await firm.dispatcher.book({ customerName: 'Pablo Ruis', passengerName: '' });
    const page = await open(firm.dispatcher, PHONE, `reservation/${ride.id}`);
    const [name, sign] = ['Passenger name', 'Sign text'].map((label) =>
      page.getByLabel(label, { exact: true }),
    );
    const savedSign = async () => {
      await button(page, 'Save').click();
      await button(page, 'Edit').click();
      return (await firm.dispatcher.ride(ride)).signText;
    };

    await page.getByLabel('Customer name').fill('Pablo Ruiz');
    expect(await savedSign()).toBe('Pablo Ruiz');
    await name.fill(
      'Pablo Diego José Francisco de Paula Juan Nepomuceno María de los Remedios Ruiz',
    );
    expect(await savedSign()).toBe('Pablo Diego José Francisco de Paula Juan Nepomuceno María de');
    await sign.fill('Sr. Ruiz');
    await name.fill('Pablo Ruiz');
    expect(await savedSign()).toBe('Sr. Ruiz');
  },
);
