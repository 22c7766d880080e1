// What each kind of caller gets from a route: an HTTP status, or the code of a refusal.
// `outsider` is another company's operator, who gets `not_found` for anything of this company.

export const forMembers = (status) => ({
  nobody: 'unauthorized',
  operator: status,
  dispatcher: status,
  driver: status,
  formerDriver: status,
  otherDriver: status,
  disabled: 'no_access',
  outsider: status,
});

export const forAnyone = (status) => ({ ...forMembers(status), nobody: status, disabled: status });

export const forOperators = (status) => ({
  ...forMembers('forbidden'),
  operator: status,
  outsider: status,
});

export const forOffice = (status) => ({ ...forOperators(status), dispatcher: status });

/** For something that belongs to one company. */
export const forOwnOffice = (status) => ({ ...forOffice(status), outsider: 'not_found' });
