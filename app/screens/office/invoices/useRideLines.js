import { useTranslation } from 'react-i18next';
import { inPlace, line } from '../../../../locales/formats';
import { LIMITS } from '../../../../rules/limits';
import { shorten } from '../../../../rules/text';
import routeText from '../customers/routeText';

export const describeRide = (ride) => `${inPlace(ride.passengerName)}: ${routeText(ride)}`;

export const chargedExtrasOf = ({ extras }) => extras.filter(({ amount }) => amount !== null);

/** `linesOf(ride)`: an unbilled ride as lines of the form. `cautionsOf(ride)`: what to look at first. */
export default function useRideLines(formats) {
  const { t } = useTranslation();

  const cautionsOf = ({ billable, trip, waitBetweenDriversMin, price, extras }) =>
    line(
      price.pricedFor
        ? formats.pricedFor(price.pricedFor)
        : price.suggested === null && t('invoices.noPrice'),
      price.pricedFor &&
        ![null, price.total].includes(price.suggested) &&
        t('rates.suggested', { price: formats.money(price.suggested) }),
      billable && trip.waitMin === null && t('times.waitUnknown'),
      waitBetweenDriversMin > 0 &&
        t('times.waitBetweenDrivers', { duration: formats.duration(waitBetweenDriversMin) }),
      ...extras
        .filter(({ amount }) => amount === null)
        .map((extra) => t('invoices.noAmount', { extra: formats.extra(extra) })),
    );

  function linesOf(ride) {
    const lineWith = (description, amount, place) => ({
      key: `${ride.id} ${place}`,
      rideId: ride.id,
      description: shorten(description, LIMITS.address),
      amount: formats.typed(amount),
    });
    const trip = t('ride.trip', { number: ride.trip.number });
    return [
      {
        ...lineWith(describeRide(ride), ride.price.suggested, 'ride'),
        reservationId: ride.id,
        trip: ride.trip,
        cautions: cautionsOf(ride),
      },
      ...chargedExtrasOf(ride).map((extra, index) =>
        lineWith(line(trip, formats.extra(extra)), extra.amount, index),
      ),
    ];
  }

  return { linesOf, cautionsOf };
}
