import { inHours, rideForm } from './firm.js';

export const RATES = {
  currency: 'USD',
  bookingOpen: true,
  minNoticeHours: 12,
  vehicles: [
    { vehicleType: 'Sedan', seats: 3, hourly: 9000, minHours: 2 },
    { vehicleType: 'SUV', seats: 6, hourly: 12500, minHours: 3 },
  ],
  routes: [{ name: 'JFK to Manhattan', vehicleType: 'SUV', price: 18500 }],
  waitingRate: null,
  freeWaitMin: 15,
  taxPercent: 8.875,
  dueDays: 30,
  firstInvoiceNumber: 1,
  paymentLink: 'https://pay.example.com/harbor?amount={amount}&ref={number}',
  invoiceNote: 'Due in 30 days',
};

/** What a visitor sends from the booking page. */
export const bookingForm = (fields) =>
  rideForm({ customerEmail: 'desk@northgate.example', pickupAt: inHours(24), ...fields });
