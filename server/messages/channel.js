import { createFormats } from '../../locales/formats.js';
import { messageText } from '../../locales/messageText.js';
import {
  addressesFor,
  isForDriver,
  isWorthSending,
  messagesFor,
  unseenSince,
} from '../../rules/messages.js';
import { CUSTOMER, DRIVER } from '../../rules/ride/fields.js';
import { rideFor } from '../../rules/ride/readers.js';
import { findCompany } from '../rows/companies.js';
import { customerOfRide } from '../customers/customers.js';
import { isOptedOut } from '../customers/optOuts.js';
import { localeFor } from '../http/locale.js';
import { entriesOfRide } from '../log/entries.js';
import { recordChange } from '../log/rideChanges.js';
import { findRide } from '../rows/rides.js';
import { findMember } from '../rows/members.js';
import { companiesUsing, findSettings } from './settings.js';

const NOBODY = { id: null, displayName: null };

/** What the ride's history says of a try, if anything. */
function outcomeOf({ attempts, isExpired }, { outcome, hasFailed, pending }) {
  if (!hasFailed && !pending) return outcome;
  if (isExpired) return 'failed';
  return hasFailed && attempts === 1 ? 'delayed' : undefined;
}

/** The outbox's channel for email or for texts. Each message is written as the ride then stands. */
export function createMessageChannel({ db, now }, carrier) {
  const { name, leaseMs } = carrier;

  async function plan({ company, page }) {
    const kinds = (await findSettings(db, company.id))[name];
    const items = [];
    for (const entry of page.entries.filter(({ reservationId }) => reservationId)) {
      const ride = page.rides.get(entry.reservationId);
      for (const { kind, ...times } of messagesFor(entry, ride, kinds)) {
        // One reminder covers all that piles up before it is due.
        const mergeKey =
          isForDriver(kind) &&
          `${company.id} ${unseenSince(await entriesOfRide(db, ride), entry.seq)}`;
        items.push({ data: { kind, entry }, mergeKey, ...times });
      }
    }
    return { items };
  }

  async function addressOf(kind, ride, company) {
    if (isForDriver(kind)) {
      const driver = ride.driverId && (await findMember(db, company.id, ride.driverId));
      return driver?.active && addressesFor(kind, ride, driver)[name];
    }
    const customer = await customerOfRide(db, ride);
    const to = customer && !customer.optedOut && addressesFor(kind, ride, customer)[name];
    const address = name === 'email' ? { email: to } : { phone: to };
    return to && !(await isOptedOut(db, company, address)) && to;
  }

  async function deliver(item) {
    const { kind, entry, queuedFor } = item.data;
    if (queuedFor) return carrier.follow(item);

    const { company } = await findCompany(db, item.companyId);
    const ride = await findRide(db, company.id, entry.reservationId);
    const to = await addressOf(kind, ride, company);
    const settings = await findSettings(db, company.id);
    if (!to || !settings[name].includes(kind)) return;
    const hasFailedBefore = item.attempts > 1;
    if (item.isExpired) return { outcome: hasFailedBefore ? 'failed' : 'outdated', to };
    const history = await entriesOfRide(db, ride);
    if (!isWorthSending(kind, { entry, ride, history, now: now() })) {
      return hasFailedBefore ? { outcome: 'outdated', to } : undefined;
    }

    const locale = localeFor(`${settings.language}-${company.country}`);
    const formats = createFormats({ timezone: company.timezone, ...locale });
    const shown = rideFor(isForDriver(kind) ? DRIVER : CUSTOMER, ride);
    const message = messageText(kind, { entry, ride: shown, company }, locale.t, formats);
    return { ...(await carrier.send(to, message, item, company)), to };
  }

  async function record(transaction, item, result) {
    const outcome = outcomeOf(item, result);
    if (!outcome) return;
    const { kind, entry, queuedFor } = item.data;
    const ride = await findRide(transaction.db, item.companyId, entry.reservationId);
    const message = { channel: name, kind, outcome, to: result.to ?? queuedFor };
    await recordChange(transaction, NOBODY, ride, { ride, entry: { kind: 'message', message } });
  }

  const companies = () => companiesUsing(db, name);
  return { name, leaseMs, mostAtOnce: 4, companies, plan, deliver, record };
}
