import { createTurns } from './timing.js';

/**
 * The refresh tokens on this device, as `{id, memberId, serverUrl, refreshToken}`, in the secure
 * store. Any but the current one belongs to someone whose logout has yet to reach the server.
 */
export function createSavedSignIns(tokens) {
  const inTurn = createTurns();
  const read = async () => JSON.parse((await tokens.read()) ?? '[]');
  const change = (edit) => inTurn(async () => tokens.write(JSON.stringify(edit(await read()))));
  return {
    list: () => inTurn(read),
    add: (signIn) => change((signIns) => [...signIns, signIn]),
    remove: (id) => change((signIns) => signIns.filter((signIn) => signIn.id !== id)),
  };
}
