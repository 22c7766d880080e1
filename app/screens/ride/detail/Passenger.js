import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import Person from './Person';

export default function Passenger({ ride, withContacts }) {
  const { t } = useTranslation();
  const {
    passengerName,
    passengerPhone,
    passengerNotes,
    customerName,
    customerPhone,
    flightNumber,
    signText,
  } = ride;
  const facts = line(
    t('ride.passengers', { count: ride.passengerCount }),
    t(`ride.service.${ride.serviceType}`),
    ride.vehicleType,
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
        details={[facts, sign, withContacts ? passengerPhone : forDriver]}
        phone={withContacts && passengerPhone}
      />
      {passengerNotes ? (
        <Callout>
          <AppText selectable>{passengerNotes}</AppText>
        </Callout>
      ) : null}
      {withContacts && (
        <Person
          label={line(t('common.customer'), ride.bookedOnline && t('common.bookedOnline'))}
          name={customerName}
          details={[line(customerPhone, ride.customerEmail)]}
          phone={customerPhone}
        />
      )}
    </>
  );
}
