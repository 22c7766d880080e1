// Browser tests run at noon on an ordinary Wednesday, so that "in an hour" never crosses the firm's
// midnight, a month's end or a change of the clocks. Time passes as usual from there.
const SHIFT_MS = Date.parse('2030-06-12T12:00-04:00') - Date.now();

function shiftDate(milliseconds) {
  const RealDate = Date;
  const now = () => RealDate.now() + milliseconds;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, given, Kind) =>
      Reflect.construct(RealDate, given.length ? given : [now()], Kind),
    get: (_, name) => (name === 'now' ? now : RealDate[name]),
  });
}

export const setClockToNoon = () => shiftDate(SHIFT_MS);

/** Gives a page or another process the same time. */
export const CLOCK_SCRIPT = `(${shiftDate})(${SHIFT_MS})`;
