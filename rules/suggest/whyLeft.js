/** Why nobody can be given a slot: the reason of the driver, or else the car, that comes closest. */
export function whyLeft(slot, draft) {
  const { drivers, needs } = draft.roster;
  if (drivers.length === 0) return 'no_drivers';
  const { choices, suited } = needs.get(slot);
  if (choices.length > 0 && suited.length === 0)
    return choices.some(({ seats }) => seats >= slot.ride.passengerCount) ? 'type' : 'seats';

  const reasonOf = (number) => draft.askRule(number, slot)?.reason;
  if (draft.firstFree(drivers, slot) !== null)
    return suited.every((car) => reasonOf(car) === 'car_off') ? 'car_off' : 'car_in_use';

  // A kept obstacle only rules a driver out. The rule itself says what the reason is.
  const { gapMs } = draft.plan;
  const isOverShift = (driver) =>
    draft.obstacleTo(driver, slot)?.reason === 'shift' && reasonOf(driver) === 'shift';
  const lacksGap = (driver) =>
    !draft.isKnownTaken(driver, slot.start + gapMs, slot.end - gapMs) && reasonOf(driver) === 'gap';
  if (drivers.some(isOverShift)) return 'shift';
  if (drivers.some(lacksGap)) return 'gap';
  return drivers.every((driver) => reasonOf(driver) === 'off') ? 'off' : 'busy';
}
