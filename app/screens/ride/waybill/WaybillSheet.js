import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { line, vehicleOf } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import Scroll from '../../../components/Scroll';
import { colors, space } from '../../../constants/theme';
import { useCompany } from '../../../services/account.service';
import { useFormats } from '../../../services/language';

/** What an airport or licensing inspector asks to see, as proof that a trip was booked ahead. */
export default function WaybillSheet({ ride }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { name, permitNumber, dispatchPhone } = useCompany();
  const moment = (at) => at && `${formats.fullDate(at)}, ${formats.time(at)} ${formats.zone(at)}`;

  const entries = [
    [t('waybill.booked'), moment(ride.createdAt)],
    [t('waybill.bookedBy'), line(ride.customerName, formats.phone(ride.customerPhone))],
    [t('common.driver'), ride.driverName],
    [t('waybill.vehicle'), vehicleOf(ride)],
    [
      t('waybill.passenger'),
      line(ride.passengerName, t('ride.passengers', { count: ride.passengerCount })),
    ],
    [
      t('waybill.service'),
      line(
        t(`ride.service.${ride.serviceType}`),
        ride.flightNumber && t('detail.flight', { flightNumber: ride.flightNumber }),
      ),
    ],
    [t('waybill.pickupAt'), moment(ride.pickupAt)],
    [t('common.pickup'), ride.pickup.text],
    ...ride.stops.map(({ text }, index) => [t('common.stop', { number: index + 1 }), text]),
    [t('common.dropoff'), ride.dropoff?.text],
  ].filter(([, value]) => value);

  return (
    <Scroll tabIndex={0}>
      <Callout>
        <AppText role="heading" variant="time">
          {name}
        </AppText>
        {permitNumber ? <AppText bold>{`${t('waybill.permit')}: ${permitNumber}`}</AppText> : null}
        <AppText tone="muted">
          {line(t('ride.trip', { number: ride.number }), formats.phone(dispatchPhone))}
        </AppText>
      </Callout>
      <View>
        {entries.map(([label, value]) => (
          <View key={label} style={styles.entry}>
            <AppText variant="label" tone="muted">
              {label}
            </AppText>
            <AppText>{value}</AppText>
          </View>
        ))}
      </View>
    </Scroll>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: space.small, borderBottomWidth: 1, borderColor: colors.line },
});
