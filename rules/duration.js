const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const IN_UNITS = new RegExp(
  `^(?:${NUMBER}d(?:ays?|[ií]as?)?)?(?:${NUMBER}h(?:rs?|ours?|oras?)?)?(?:${NUMBER}(m(?:ins?|inut[eo]s?)?)?)?$`,
);

// Nobody books three minutes, or forty-five hours, without saying so.
const MOST_BARE_HOURS = 12;

/** The minutes in "90", "1.5", "1:30", "1h30", "45 min" or "2 days"; null for anything else. */
export function parseDuration(text) {
  const typed = text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/\s+(?=\D)|(?<=\D)\s+/g, '')
    .replace(',', '.')
    .replace(/^(\d+):([0-5]\d)$/, '$1h$2');
  const [whole, days, hours, minutes, minuteUnit] = IN_UNITS.exec(typed) ?? [];
  if (!whole) return null;
  const meansHours = !hours && !minuteUnit && minutes <= MOST_BARE_HOURS;
  const allHours = Number(days ?? 0) * 24 + Number(hours ?? 0);
  return Math.round(allHours * 60 + Number(minutes ?? 0) * (meansHours ? 60 : 1));
}

/** Minutes as a field holds them, which is the same in every language. */
export function typedDuration(total) {
  const parts = { h: Math.floor(total / 60), min: total % 60 };
  return Object.entries(parts)
    .flatMap(([unit, count]) => (count ? [count, unit] : []))
    .join(' ');
}
