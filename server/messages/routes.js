import * as v from 'valibot';
import { check } from '../../rules/input/check.js';
import * as field from '../../rules/input/fields.js';
import { LIMITS } from '../../rules/limits.js';
import { refuseField } from '../../rules/refusal.js';
import { MESSAGE_CHANNELS } from '../../rules/messages.js';
import { needs } from '../http/guard.js';
import { createRateLimit } from '../http/rateLimit.js';
import { accepted, parse } from '../http/refusals.js';
import { startReading, stopReading } from '../outbox/reader.js';
import { noteTaken } from '../outbox/receipts.js';
import { createEmailCarrier, createTextCarrier } from './carriers.js';
import { createMessageChannel } from './channel.js';
import { createClosedAppChannel } from './closedApp.js';
import reachRoutes from './reach.js';
import { findSettings, settingsInput, storeSettings } from './settings.js';

const LEFT_OUT_OF_A_PUT = { email: [], text: [], language: 'en' };

const takenInput = v.object({ ids: field.list(field.requiredText(LIMITS.id), LIMITS.receipts) });

export default async function messageRoutes(app, services) {
  const { db, log, mail, outbox } = services;
  const { SMS_GATEWAY_URL } = services.settings;
  const carriers = {
    email: mail && createEmailCarrier(mail),
    text: SMS_GATEWAY_URL && createTextCarrier(SMS_GATEWAY_URL),
  };
  const setUp = Object.values(carriers).filter(Boolean);
  if (setUp.length > 0) outbox.addChannel(createClosedAppChannel(services, setUp));
  for (const carrier of setUp) outbox.addChannel(createMessageChannel(services, carrier));
  app.register(reachRoutes, { ...services, carriers: setUp });

  const receipts = createRateLimit({ count: 120, minutes: 1 });
  app.post('/notices/taken', needs('drive'), async ({ caller: { company, member }, body }) => {
    const { ids } = parse(takenInput, body);
    if (setUp.length === 0) return {};
    await receipts.spend(member.id);
    await log.write(company.id, (it) => noteTaken(it.db, member.id, ids, 'app', services.now()));
    return {};
  });

  app.get('/message-settings', needs('manageCompany'), ({ caller }) =>
    findSettings(db, caller.company.id),
  );

  async function change({ db, company }, input) {
    const { value: settings, refusal } = check(settingsInput, input);
    if (refusal) return { refusal };
    const isOn = (channel) => settings[channel].length > 0;
    const missing = MESSAGE_CHANNELS.find((channel) => isOn(channel) && !carriers[channel]);
    if (missing) return refuseField(missing, `messages.notSetUp.${missing}`);

    await storeSettings(db, company.id, settings);
    for (const channel of MESSAGE_CHANNELS)
      await (isOn(channel) ? startReading : stopReading)(db, channel, company.id);
    return settings;
  }

  /** A channel whose carrier has been taken away since counts as off. */
  async function changeSome(transaction, changes) {
    const settings = await findSettings(transaction.db, transaction.company.id);
    for (const channel of MESSAGE_CHANNELS) if (!carriers[channel]) settings[channel] = [];
    return change(transaction, { ...settings, ...changes });
  }

  const write = async ({ company }, work, input) =>
    accepted(await log.write(company.id, (transaction) => work(transaction, input)));

  app.put('/message-settings', needs('manageCompany'), ({ caller, body }) =>
    write(caller, changeSome, { ...LEFT_OUT_OF_A_PUT, ...parse(v.looseObject({}), body) }),
  );

  app.patch('/message-settings', needs('manageCompany'), ({ caller, body }) =>
    write(caller, changeSome, parse(v.looseObject({}), body)),
  );
}
