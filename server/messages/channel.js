import { createFormats } from '../../locales/formats.js';
import { localeFor } from '../http/locale.js';
import { recordChange } from '../log/rideChanges.js';
import { findCompany } from '../rows/companies.js';
import { findRide } from '../rows/rides.js';
import { companiesUsing, findSettings } from './settings.js';
import { createCustomerMessages } from './toCustomers.js';
import { createDriverMessages } from './toDrivers.js';

const NOBODY = { id: null, displayName: null };

/** What the ride's history says of a try, if anything. */
function outcomeOf({ attempts, isExpired }, { outcome, hasFailed, pending }) {
  if (!hasFailed && !pending) return outcome;
  if (isExpired) return 'failed';
  return hasFailed && attempts === 1 ? 'delayed' : undefined;
}

/** The outbox's channel for email or for texts. Each message is written as the ride then stands. */
export function createMessageChannel(services, carrier) {
  const { db } = services;
  const { name, leaseMs } = carrier;
  const customers = createCustomerMessages(services, name);
  const drivers = createDriverMessages(services, name);
  const audienceOf = ({ memberId }) => (memberId ? drivers : customers);

  async function plan({ company, head, page }) {
    const kinds = (await findSettings(db, company.id))[name];
    const items = [];
    for (const entry of page.entries.filter(({ reservationId }) => reservationId)) {
      const ride = page.rides.get(entry.reservationId);
      for (const { itemsFor } of [customers, drivers])
        items.push(...(await itemsFor(entry, ride, kinds, head)));
    }
    return { items };
  }

  async function deliver(item) {
    const { data } = item;
    if (data.queuedFor) return carrier.follow(item);

    const { company } = await findCompany(db, item.companyId);
    const settings = await findSettings(db, company.id);
    const isOn = data.kind === 'news' ? settings.driverNews : settings[name].includes(data.kind);
    const to = isOn && (await audienceOf(data).addressOf(data, company));
    if (!to) return;
    const hasFailedBefore = item.attempts > 1;
    if (item.isExpired) return { outcome: hasFailedBefore ? 'failed' : 'outdated', to };

    const locale = localeFor(`${settings.language}-${company.country}`);
    const formats = createFormats({ ...company, ...locale });
    const message = await audienceOf(data).write(data, company, locale.t, formats);
    if (!message) return hasFailedBefore ? { outcome: 'outdated', to } : undefined;
    const { rideIds } = message;
    const { outcome, pending } = await carrier.send(to, message, item, company);
    return { outcome, to, rideIds, pending: pending && { ...pending, rideIds } };
  }

  async function record(transaction, item, result) {
    const outcome = outcomeOf(item, result);
    if (!outcome) return;
    const { data } = item;
    const message = { channel: name, kind: data.kind, outcome, to: result.to ?? data.queuedFor };
    for (const id of result.rideIds ?? data.rideIds ?? audienceOf(data).rideIdsOf(data)) {
      const ride = await findRide(transaction.db, item.companyId, id);
      await recordChange(transaction, NOBODY, ride, { ride, entry: { kind: 'message', message } });
    }
  }

  const companies = () => companiesUsing(db, name);
  return { name, leaseMs, mostAtOnce: 4, companies, plan, deliver, record };
}
