// A browser doesn't say, so every page is built to be read by one.
export const useHasScreenReader = () => false;
