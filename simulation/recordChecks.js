// What must hold of the times, costs and stops that drivers sent. Each check yields what it finds wrong.
import { DRIVER_STEPS, rankOf } from '../rules/status.js';
import { SECOND } from '../rules/time.js';

const CLOCK_TOLERANCE_MS = 5 * SECOND;
const UNDER_WAY = DRIVER_STEPS.slice(0, -1);

export const nameOf = ({ number, what, at }) => `${what} on #${number} at ${at}`;

/** Each thing that a device sent and that arrived, with its ride and all that happened to that since. */
function* arrivals({ member, record }, { rides, log }) {
  for (const sent of record.taps) {
    const ride = rides.find(({ number }) => number === sent.number);
    const history = log.filter(({ reservationId }) => reservationId === ride.id);
    const place = history.findIndex((it) => it.byMemberId === member.id && it.at === sent.at);
    if (place >= 0) yield { sent, ride, entry: history[place], since: history.slice(place + 1) };
  }
}

const decides = (kind, member) => (entry) =>
  entry.kind === kind && entry.late.memberId === member.id;

/** Whether the office, with the ride in front of it, gave this step another time or took it back. */
function overrules({ kind, status, changes, corrections }, step) {
  if (kind === 'times_corrected') return corrections.some((it) => it.step === step);
  const isHandover = status === 'scheduled' && UNDER_WAY.includes(changes?.status?.from);
  const isSet = status && !isHandover && (kind === 'status_set' || kind === 'answered');
  return isSet && rankOf(status) <= rankOf(step);
}

/** Every time that a driver tapped ends on the ride, or in front of the office. */
function* times(device, facts) {
  const { member, record } = device;
  for (const { sent, ride, entry, since } of arrivals(device, facts)) {
    const { what: step } = sent;
    if (!DRIVER_STEPS.includes(step) || entry.kind === 'tapped_after') continue;
    // Of a driver's two taps for one step, either may stand.
    const isTheirs = (at) =>
      record.taps.some((it) => it.number === sent.number && it.what === step && it.at === at);
    const isLate = ride.lateTaps.some((tap) => tap.status === step && isTheirs(tap.at));
    const isOnRide = [ride, ...ride.legs].some(({ statusTimes }) => isTheirs(statusTimes[step]));
    const wasOnRide = entry.kind !== 'refused' || since.some(decides('late_used', member));
    const wasDecided =
      (wasOnRide && since.some((later) => overrules(later, step))) ||
      (entry.kind === 'refused' && since.some(decides('late_dropped', member)));

    if (!isLate && !isOnRide && !wasDecided) yield `time gone: ${nameOf(sent)}`;
    if (isLate && step !== 'on_the_way' && !facts.openIds.has(ride.id))
      yield `late and unflagged: ${nameOf(sent)}`;
  }
}

/** A device can be out only by what its clock, or the server's, has jumped since it first measured. */
function* clocks({ record }) {
  for (const sent of record.taps) {
    const error = Math.abs(Date.parse(sent.at) - sent.trueTime);
    if (error > CLOCK_TOLERANCE_MS + sent.clockJumps) yield `wrong clock: ${nameOf(sent)}`;
  }
}

function* costs(device, facts) {
  for (const { sent, ride, since } of arrivals(device, facts)) {
    if (!sent.what.startsWith('cost ')) continue;
    const kept = [...ride.costs, ...ride.lateExtras].filter(({ at }) => at === sent.at);
    const wasDropped =
      since.some(({ kind, cost }) => kind === 'cost_removed' && cost.at === sent.at) ||
      since.some(decides('late_dropped', device.member));
    if (kept.length > 1 || (kept.length === 0 && !wasDropped))
      yield `kept ${kept.length} times: ${nameOf(sent)}`;
  }
}

function* stops(device, facts) {
  for (const { sent, ride } of arrivals(device, facts)) {
    const stop = ride.stops[ride.stopTimes.indexOf(sent.at)];
    if (stop && sent.what !== `stop ${stop.text}`) yield `ticked ${stop.text}: ${nameOf(sent)}`;
  }
}

export const RECORD_CHECKS = [times, clocks, costs, stops];
