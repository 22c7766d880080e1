import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { checkBooking, quoteInput } from '../../../../rules/input/booking';
import { check } from '../../../../rules/input/check';
import useForm from '../../../components/form/useForm';
import { useBookMutation, useQuoteQuery } from '../../../services/booking.service';
import { newId } from '../../../device/ids';
import { readValues } from '../../ride/form/values';

const TEXTS = [
  'pickupDay',
  'pickupClock',
  'pickup',
  'dropoff',
  'flightNumber',
  'passengerName',
  'passengerNotes',
  'customerName',
  'customerPhone',
  'customerEmail',
];

/** `kind` is "hourly", "other", or the place of a named route in the offer. Null counts as "other". */
const blankValues = ({ vehicles }) => ({
  ...Object.fromEntries(TEXTS.map((name) => [name, ''])),
  kind: null,
  vehicleType: vehicles[0]?.vehicleType ?? '',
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
  const [id] = useState(newId);
  const checkRequest = (input, { now }) => checkBooking(input, offer, now);
  const form = useForm({
    initialValues: blankValues(offer),
    read: (values) => readValues(asReservation(values, offer), offer.company, null, checkRequest),
    async onSubmit(request) {
      const quoted = quote.currentData?.total;
      onBooked((await book({ ...request, companyId, id, quoted }).unwrap()).number);
    },
  });
  const { value: trip } = check(quoteInput, asReservation(form.values, offer));
  const quote = useQuoteQuery(trip ? { ...trip, companyId } : skipToken);
  return { form, quote };
}
