// Some releases of iOS refuse anything longer.
const MOST_BYTES = 2048;

export const keychain = new Map();

beforeEach(() => keychain.clear());

export const getItemAsync = async (key) => keychain.get(key) ?? null;

export async function setItemAsync(key, text) {
  if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(text) > MOST_BYTES)
    throw new Error(`The keychain refused ${key}`);
  keychain.set(key, text);
}
