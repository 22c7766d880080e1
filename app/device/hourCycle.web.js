// In a browser expo-localization asks about a format with no hour in it, and so learns nothing.
export const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
}).resolvedOptions();
