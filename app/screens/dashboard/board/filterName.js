import { STATUSES } from '../../../../rules/status';

export default function filterName(filter, t) {
  return t(STATUSES.includes(filter) ? `ride.status.${filter}` : `board.filter.${filter}`);
}
