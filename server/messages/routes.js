import { refuseField } from '../../rules/refusal.js';
import { MESSAGE_CHANNELS } from '../../rules/messages.js';
import { needs } from '../http/guard.js';
import { parse, Refused } from '../http/refusals.js';
import { startReading, stopReading } from '../outbox/reader.js';
import { createEmailCarrier, createTextCarrier } from './carriers.js';
import { createMessageChannel } from './channel.js';
import { findSettings, settingsInput, storeSettings } from './settings.js';

export default async function messageRoutes(app, services) {
  const { db, log, mail, outbox } = services;
  const { SMS_GATEWAY_URL } = services.settings;
  const carriers = {
    email: mail && createEmailCarrier(mail),
    text: SMS_GATEWAY_URL && createTextCarrier(SMS_GATEWAY_URL),
  };
  for (const carrier of Object.values(carriers).filter(Boolean)) {
    outbox.addChannel(createMessageChannel(services, carrier));
  }

  app.get('/message-settings', needs('manageCompany'), ({ caller }) =>
    findSettings(db, caller.company.id),
  );

  app.put('/message-settings', needs('manageCompany'), async ({ caller: { company }, body }) => {
    const settings = parse(settingsInput, body);
    const isOn = (channel) => settings[channel].length > 0;
    const missing = MESSAGE_CHANNELS.find((channel) => isOn(channel) && !carriers[channel]);
    if (missing) throw new Refused(refuseField(missing, `messages.notSetUp.${missing}`));

    await log.write(company.id, async (transaction) => {
      await storeSettings(transaction.db, company.id, settings);
      for (const channel of MESSAGE_CHANNELS) {
        await (isOn(channel) ? startReading : stopReading)(transaction.db, channel, company.id);
      }
    });
    return settings;
  });
}
