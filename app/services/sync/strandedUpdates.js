import { isKnownKind } from '../../../rules/ride/queued.js';
import { ignoreFailure } from './records.js';
import { createTurns } from './timing.js';

const ownerKey = (memberId) => `owner/${memberId}`;

/**
 * Follows what people who have signed out left unsent on this device. `onChange` gets a
 * `{memberId, name, timezone, waitsFor, items}` for each; `waitsFor(memberId)` is null while they
 * are signed in.
 */
export function createStrandedUpdates({ records, waitsFor, onChange }) {
  const inTurn = createTurns();

  async function read() {
    const [waiting, owners] = await Promise.all(['waiting/', 'owner/'].map(records.readAll));
    const updates = waiting.filter((item) => isKnownKind(item) && item.type !== 'seen');
    const memberIds = new Set(updates.map(({ memberId }) => memberId));
    for (const { memberId } of owners)
      if (!memberIds.has(memberId)) await records.remove(ownerKey(memberId));

    onChange(
      [...memberIds].filter(waitsFor).map((memberId) => ({
        ...owners.find((owner) => owner.memberId === memberId),
        memberId,
        waitsFor: waitsFor(memberId),
        items: updates
          .filter((item) => item.memberId === memberId)
          .sort((a, b) => a.place - b.place),
      })),
    );
  }

  const readAfter = (change) => inTurn(() => change().then(read)).catch(ignoreFailure);

  return {
    refresh: () => inTurn(read).catch(ignoreFailure),

    /** Keeps the name of a member who is signing out, for as long as their updates wait. */
    noteOwner: ({ member: { id: memberId, displayName: name }, company: { timezone } }) =>
      readAfter(() => records.write(ownerKey(memberId), { memberId, name, timezone })),

    discard: (memberId) => readAfter(() => records.removeAll(`waiting/${memberId}/`)),
  };
}
