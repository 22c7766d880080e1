import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dayOf } from '../../../../rules/time';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import NextStatusButton from '../../../components/NextStatusButton';
import OfficeNews from '../../../components/OfficeNews';
import RouteStops from '../../../components/RouteStops';
import Row from '../../../components/Row';
import Touch from '../../../components/Touch';
import UnsentMark from '../../../components/UnsentMark';
import WaitClock from '../../../components/WaitClock';
import { colors, space } from '../../../constants/theme';
import { useCompany } from '../../../services/account.service';
import { useToday } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';
import OpenReport from '../../ride/detail/OpenReport';
import TripHeadline from './TripHeadline';

/** The pinned card, from which a whole trip can be driven. */
export default function ActiveTrip({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const day = dayOf(ride.pickupAt, useCompany().timezone);
  const isToday = day === useToday();
  const open = (screen) => () => navigation.navigate(screen, { id: ride.id });

  return (
    <Card style={styles.card}>
      <Touch onPress={open('TripDetail')} style={styles.summary}>
        {!isToday && (
          <AppText variant="label" tone="amber">
            {formats.longDay(day)}
          </AppText>
        )}
        <TripHeadline ride={ride} />
        <WaitClock ride={ride} />
        <OfficeNews ride={ride} />
        {ride.report && <OpenReport ride={ride} />}
      </Touch>
      <RouteStops key={ride.id} ride={ride} isBrief />
      <Row wrap>
        <Button
          kind="outline"
          icon="card-text-outline"
          label={t('trips.showSign')}
          onPress={open('PickupSign')}
          style={styles.action}
        />
        <Button
          kind="outline"
          icon="text-box-outline"
          label={t('trips.details')}
          onPress={open('TripDetail')}
          style={styles.action}
        />
      </Row>
      <NextStatusButton ride={ride} />
      <UnsentMark ride={ride} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.medium, borderColor: colors.amber },
  action: { flexGrow: 1, paddingHorizontal: space.small },
  summary: { gap: space.tight },
});
