// Prices are for the office on the web, and stay out of a phone's bundle.
export const useFormPrice = () => ({ read: () => ({ value: {} }), valuesOf: () => ({}) });

export const PriceField = null;
