// A phone's system moves the focus through a list by itself.
export function enableListKeys() {}

export const pickerKeys = () => ({});
