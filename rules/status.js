export const STATUSES = [
  'scheduled',
  'assigned',
  'on_the_way',
  'waiting_at_pickup',
  'in_progress',
  'completed',
  'cancelled',
];

/** The statuses that a driver reaches by tapping, in order. */
export const DRIVER_STEPS = ['on_the_way', 'waiting_at_pickup', 'in_progress', 'completed'];

export const rankOf = (status) => STATUSES.indexOf(status);

export const isFinished = ({ status }) => status === 'completed' || status === 'cancelled';

export const isUnderWay = (ride) => DRIVER_STEPS.includes(ride.status) && !isFinished(ride);

/** Whether a late tap or cost flags its ride: it could change a bill, or send a car for nothing. */
export const needsDecision = ({ status, cost }) =>
  Boolean(cost) || rankOf(status) >= rankOf('waiting_at_pickup');

/** The first late tap or cost that flags the ride. A driver's copy has none. */
export const lateFlagOf = ({ lateTaps, lateExtras }) =>
  lateTaps?.find(needsDecision) ?? lateExtras?.find(needsDecision);

/** Whether the office still has to watch this ride, however old it is. */
export const isOpen = (ride) =>
  !isFinished(ride) || ride.report !== null || Boolean(lateFlagOf(ride));

/** The one status that the driver may tap next, or null. */
export function nextStep({ status }) {
  const next = STATUSES[rankOf(status) + 1];
  return DRIVER_STEPS.includes(next) ? next : null;
}

export const stepBefore = (status) =>
  DRIVER_STEPS.includes(status) ? STATUSES[rankOf(status) - 1] : null;
