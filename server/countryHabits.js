/** How a country's spreadsheets write dates and numbers. */
export function habitsOf(country) {
  const locale = new Intl.Locale('und', { region: country }).maximize();
  const parts = new Intl.DateTimeFormat(`${locale.language}-${country}`)
    .formatToParts(0)
    .map(({ type }) => type);
  const hasComma = new Intl.NumberFormat(`${locale.language}-${country}`).format(0.5).includes(',');
  return {
    usualDayFirst: parts.indexOf('day') < parts.indexOf('month'),
    decimalMark: hasComma ? ',' : '.',
    separator: hasComma ? ';' : ',',
  };
}
