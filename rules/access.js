export const ROLES = ['operator', 'dispatcher', 'driver'];

export const isOffice = ({ role }) => role === 'operator' || role === 'dispatcher';

/** Drivers, and office members who also drive. */
export const canDrive = (member) => member.role === 'driver' || member.drives;

const anyMember = () => true;
const isOperator = ({ role }) => role === 'operator';

/** Needs no sign-in. */
export const PUBLIC = 'public';

/** Who may do what. Every route names one of these, and so does every control that calls it. */
const ACTIONS = new Map(
  Object.entries({
    useOwnAccount: anyMember,
    readRides: anyMember,
    changeStatus: anyMember,
    drive: canDrive,
    manageRides: isOffice,
    readTeam: isOffice,
    manageCustomers: isOffice,
    manageBilling: isOffice,
    eraseCustomers: isOperator,
    manageTeam: isOperator,
    manageCompany: isOperator,
  }),
);

export function may(member, action) {
  if (action === PUBLIC) return true;
  return Boolean(member?.active && ACTIONS.get(action)?.(member));
}

export const isDriverOf = (member, ride) => ride.driverId === member.id;

export const mayReadRide = (member, ride) =>
  ride.companyId === member.companyId && (isOffice(member) || isDriverOf(member, ride));
