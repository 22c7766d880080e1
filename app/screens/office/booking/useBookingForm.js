import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { checkBooking, quoteInput } from '../../../../rules/input/booking';
import { check } from '../../../../rules/input/check';
import useForm from '../../../components/form/useForm';
import { useBookMutation, useOfferQuery, useQuoteQuery } from '../../../services/booking.service';
import { readValues } from '../../ride/form/values';

const TEXTS = [
  'pickup',
  'dropoff',
  'flightNumber',
  'passengerName',
  'passengerNotes',
  'customerName',
  'customerPhone',
  'customerEmail',
];

const termsOf = ({ company: { timezone }, currency }) => ({ timezone, currency });

/** `kind` is "hourly", "other", or the place of a named route in the offer. Null counts as "other". */
const blankValues = (offer) => ({
  ...Object.fromEntries(TEXTS.map((name) => [name, ''])),
  ...termsOf(offer),
  pickupAt: { day: '', clock: '' },
  kind: null,
  vehicleType: offer.vehicles[0]?.vehicleType ?? '',
  passengerCount: '1',
  durationMin: 180,
});

function asReservation(values, { routes }) {
  if (values.kind === 'hourly') return { ...values, serviceType: 'hourly' };
  const serviceType = values.flightNumber.trim() ? 'airport' : 'point_to_point';
  return { ...values, serviceType, durationMin: null, route: routes[values.kind] };
}

/** The visitor's form, and the `quote` query for the trip as it stands. */
export default function useBookingForm(companyId, offer, onBooked) {
  const [book] = useBookMutation();
  const { t } = useTranslation();
  const { refetch } = useOfferQuery(companyId);
  const checkRequest = (input, { now }) => checkBooking(input, offer, now);
  const form = useForm({
    initialValues: blankValues(offer),
    read: (values) => readValues(asReservation(values, offer), null, checkRequest),
    load: async () => ({ values: termsOf((await refetch()).data) }),
    labelOf: (name) => t(`form.${name}`),
    async onSubmit(request, { id, wasCorrected }) {
      const quoted = quote.currentData?.total;
      const { number, repeated } = await book({ ...request, companyId, id, quoted }).unwrap();
      if (repeated && wasCorrected)
        throw new Error(t('saving.notApplied.booking', { number, company: offer.company.name }));
      onBooked({ ...request, number, quote: quote.currentData });
    },
  });
  const { value: trip } = check(quoteInput, asReservation(form.values, offer));
  const quote = useQuoteQuery(trip ? { ...trip, companyId } : skipToken);
  return { form, quote };
}
