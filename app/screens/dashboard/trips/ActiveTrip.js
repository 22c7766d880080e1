import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { dayOf } from '../../../../rules/time';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DriverRoute from '../../../components/DriverRoute';
import HourlyClock from '../../../components/HourlyClock';
import NextStatusButton from '../../../components/NextStatusButton';
import OfficeNews from '../../../components/OfficeNews';
import Touch from '../../../components/Touch';
import UnsentMark from '../../../components/UnsentMark';
import WaitClock from '../../../components/WaitClock';
import { colors, space } from '../../../constants/theme';
import { askForLocation } from '../../../device/location';
import { askToKeepStorage } from '../../../device/storage';
import { useCompany } from '../../../services/account.service';
import { useToday } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';
import FlightLink from '../../ride/detail/FlightLink';
import Notes from '../../ride/detail/Notes';
import OpenReports from '../../ride/detail/OpenReports';
import TripButtons from './TripButtons';
import TripHeadline from './TripHeadline';
import Vehicle from './Vehicle';

/** The pinned card, from which a whole trip can be driven. */
export default function ActiveTrip({ ride }) {
  const navigation = useNavigation();
  const formats = useFormats();
  const day = dayOf(ride.pickupAt, useCompany().timezone);
  const isToday = day === useToday();
  const open = () => navigation.navigate('TripDetail', { id: ride.id });

  // Ahead of the first tap, which needs both.
  useEffect(() => {
    askForLocation();
    askToKeepStorage();
  }, []);

  return (
    <Card style={styles.card}>
      <Touch onPress={open} style={styles.summary}>
        {!isToday && (
          <AppText variant="label" tone="amber">
            {formats.longDay(day)}
          </AppText>
        )}
        <TripHeadline ride={ride} />
        <Vehicle ride={ride} />
        <WaitClock ride={ride} />
        <HourlyClock ride={ride} />
      </Touch>
      <OfficeNews ride={ride} />
      <OpenReports ride={ride} />
      <DriverRoute ride={ride} isBrief />
      <Notes text={ride.passengerNotes} isBrief />
      <FlightLink ride={ride} />
      <TripButtons ride={ride} />
      <View style={styles.inSight}>
        <NextStatusButton ride={ride} />
      </View>
      <UnsentMark ride={ride} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.medium, borderColor: colors.amber },
  // On a small phone the card is taller than the screen.
  inSight: Platform.select({
    web: {
      position: 'sticky',
      bottom: 0,
      paddingVertical: space.small,
      marginVertical: -space.small,
      backgroundColor: colors.card,
    },
    default: {},
  }),
  summary: { gap: space.tight },
});
