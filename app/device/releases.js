/** A phone's app store delivers new releases. */
export const useNewRelease = () => null;

export function useStoredApp() {}
