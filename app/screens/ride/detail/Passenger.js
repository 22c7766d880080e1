import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import Person from './Person';

export default function Passenger({ ride, forOffice }) {
  const { t } = useTranslation();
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
        details={[facts, sign, forOffice ? passengerPhone : forDriver]}
        phone={forOffice && passengerPhone}
      />
      {passengerNotes ? (
        <Callout>
          <AppText selectable>{passengerNotes}</AppText>
        </Callout>
      ) : null}
      {forOffice && (
        <Person
          label={line(t('common.customer'), ride.bookedOnline && t('common.bookedOnline'))}
          name={customerName}
          details={[
            line(customerPhone, ride.customerEmail),
            reference && t('ride.reference', { reference }),
          ]}
          phone={customerPhone}
        />
      )}
      {forOffice && ride.officeNotes ? (
        <Callout>
          <AppText variant="caption" tone="muted">
            {t('form.officeNotes')}
          </AppText>
          <AppText selectable>{ride.officeNotes}</AppText>
        </Callout>
      ) : null}
    </>
  );
}
