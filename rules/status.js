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

/** Whether the office still has to watch this ride, however old it is. */
export const isOpen = (ride) => !isFinished(ride) || ride.report !== null;

/** The one status that the driver may tap next, or null. */
export function nextStep({ status }) {
  const next = STATUSES[rankOf(status) + 1];
  return DRIVER_STEPS.includes(next) ? next : null;
}

export const stepBefore = (status) =>
  DRIVER_STEPS.includes(status) ? STATUSES[rankOf(status) - 1] : null;
