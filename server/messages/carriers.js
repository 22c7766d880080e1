// A carrier takes a written message out. Its results are `{outcome}`, or `{pending}` while the
// message waits at a gateway.
import { numberToText } from '../../rules/phone.js';
import { MINUTE } from '../../rules/time.js';
import { createGatewayCall, GATEWAY_LEASE_MS } from '../outbox/gateway.js';

export const createEmailCarrier = (mail) => ({
  name: 'email',
  leaseMs: MINUTE,
  async send(to, { subject, email }) {
    try {
      await mail.send({ to: { address: to }, subject, text: email });
      return { outcome: 'sent' };
    } catch (error) {
      if (error.command === 'RCPT TO' && error.responseCode >= 500) return { outcome: 'refused' };
      throw error;
    }
  },
});

const OUTCOME_BY_STATE = { Sent: 'sent', Delivered: 'sent', Failed: 'failed', Cancelled: 'failed' };

/** SMS Gateway for Android, in local mode. */
export function createTextCarrier(address) {
  const call = createGatewayCall(address);
  return {
    name: 'text',
    leaseMs: GATEWAY_LEASE_MS,
    async send(to, { text }, { id, secondsLeft }, { country }) {
      const number = numberToText(to, country);
      if (!number) return { outcome: 'refused' };
      const message = { id, textMessage: { text }, phoneNumbers: [number], ttl: secondsLeft };
      await call('/message', message).catch((error) => {
        // It has this one already, from a try whose answer was lost.
        if (error.code !== 'HTTP 409') throw error;
      });
      return { pending: { queuedFor: to } };
    },
    async follow({ id }) {
      const outcome = OUTCOME_BY_STATE[(await call(`/message/${id}`)).state];
      return outcome ? { outcome } : { pending: {} };
    },
  };
}
