import * as v from 'valibot';
import * as field from '../../rules/input/fields.js';
import { LIMITS } from '../../rules/limits.js';
import { refuse } from '../../rules/refusal.js';
import { toInstant } from '../../rules/time.js';
import { hasEnded } from '../auth/signIns.js';
import { needs } from '../http/guard.js';
import { localeOf } from '../http/locale.js';
import { accepted, parse } from '../http/refusals.js';
import { forgetDevice, listDevices, storeDevice } from './devices.js';
import { PUSHED_PLATFORMS } from './gorush.js';
import { createPushChannel, PUSH } from './channel.js';
import { startReading } from '../outbox/reader.js';

const deviceInput = v.object({
  token: field.token,
  platform: field.choice([...PUSHED_PLATFORMS, 'web', 'local']),
  language: field.optionalText(LIMITS.id),
});

export default async function pushRoutes(app, services) {
  const { db, log, outbox, settings, now } = services;
  const hasGateway = Boolean(settings.PUSH_GATEWAY_URL);
  if (hasGateway) outbox.addChannel(createPushChannel(services));

  app.put('/push-token', needs('useOwnAccount'), async (request) => {
    const { company, signInId } = request.caller;
    const device = parse(deviceInput, request.body);
    device.language ||= localeOf(request).tag;
    const reachesClosedApp = hasGateway && PUSHED_PLATFORMS.includes(device.platform);
    const result = await log.write(company.id, async (transaction) => {
      if (await hasEnded(transaction.db, signInId)) return refuse('unauthorized');
      await storeDevice(transaction.db, { ...device, signInId, companyId: company.id });
      if (reachesClosedApp) await startReading(transaction.db, PUSH, company.id);
      return { reachesClosedApp };
    });
    return accepted(result);
  });

  app.delete('/push-token', needs('useOwnAccount'), async ({ caller: { company, signInId } }) => {
    await log.write(company.id, (transaction) => forgetDevice(transaction.db, signInId));
    return { reachesClosedApp: false };
  });

  app.get('/push-reach', needs('readTeam'), async ({ caller }) => {
    const devices = hasGateway ? await listDevices(db, caller.company.id, toInstant(now())) : [];
    return { memberIds: [...new Set(devices.map(({ memberId }) => memberId))] };
  });
}
