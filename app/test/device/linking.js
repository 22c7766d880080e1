export const createURL = (path) => `limodispatch:/${path}`;

export const openURL = jest.fn(async () => true);

export const openSettings = jest.fn(async () => {});
