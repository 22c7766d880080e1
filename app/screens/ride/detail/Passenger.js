import { useTranslation } from 'react-i18next';
import { line, vehicleOf } from '../../../../locales/formats';
import { useFormats } from '../../../services/language';
import FlightLink from './FlightLink';
import Notes from './Notes';
import Person from './Person';

export default function Passenger({ ride, forOffice }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const {
    passengerName,
    passengerPhone,
    passengerNotes,
    customerName,
    customerPhone,
    flightNumber,
    signText,
    reference,
  } = ride;
  const facts = line(
    t('ride.passengers', { count: ride.passengerCount }),
    ride.bags !== null && t('ride.bags', { count: ride.bags }),
    t(`ride.service.${ride.serviceType}`),
    vehicleOf(ride),
    flightNumber && t('detail.flight', { flightNumber }),
  );
  const sign = signText !== passengerName && t('detail.sign', { signText });
  const forDriver = line(
    customerName !== passengerName && t('detail.bookedBy', { customerName }),
    t('detail.drivenBy', { name: ride.driverName }),
  );

  return (
    <>
      <Person
        name={passengerName}
        details={[facts, sign, forOffice ? formats.phone(passengerPhone) : forDriver]}
        phone={forOffice && passengerPhone}
      />
      <FlightLink ride={ride} />
      <Notes text={passengerNotes} />
      {forOffice && (
        <Person
          label={line(t('common.customer'), ride.bookedOnline && t('common.bookedOnline'))}
          name={customerName}
          details={[
            line(formats.phone(customerPhone), ride.customerEmail),
            reference && t('ride.reference', { reference }),
          ]}
          phone={customerPhone}
        />
      )}
      {forOffice && <Notes label={t('form.officeNotes')} text={ride.officeNotes} />}
    </>
  );
}
