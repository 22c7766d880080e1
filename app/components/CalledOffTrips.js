import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { changesOf } from '../../rules/ride/seen';
import { space } from '../constants/theme';
import { selectCalledOffTrips } from '../store/driverNews';
import AppText from './AppText';
import Button from './Button';
import Callout from './Callout';
import Dialog from './Dialog';
import Fill from './Fill';
import GotIt from './GotIt';
import NewsLines from './NewsLines';
import useTripName from './useTripName';

const MOST_ONE_BY_ONE = 2;

/** Cancelled and lost trips that wait for "Got it", but for one whose own screen says so. */
export function useCalledOffTrips() {
  const { name, params } = useRoute();
  return useSelector(selectCalledOffTrips, shallowEqual).filter(
    ({ id }) => name !== 'TripDetail' || id !== params.id,
  );
}

function Notice({ trip }) {
  const { t } = useTranslation();
  return (
    <View>
      <AppText>{useTripName(trip)}</AppText>
      {trip.isLost ? (
        <AppText bold>{t('ride.noLongerYours', { number: trip.number })}</AppText>
      ) : (
        <NewsLines ride={trip} changes={changesOf(trip)} />
      )}
    </View>
  );
}

function Together({ trips }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('seen.calledOff', { count: trips.length });
  const close = () => setIsOpen(false);
  return (
    <Callout urgent role="alert" style={styles.alert}>
      <Fill least={150}>
        <AppText bold>{title}</AppText>
      </Fill>
      <Button kind="outline" label={t('seen.showCalledOff')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={title}
          onClose={close}
          actions={<Button kind="text" label={t('trips.notYet')} onPress={close} />}
        >
          {trips.map((trip) => (
            <Notice key={trip.id} trip={trip} />
          ))}
          <GotIt trips={trips} />
        </Dialog>
      )}
    </Callout>
  );
}

export default function CalledOffTrips({ trips }) {
  if (trips.length > MOST_ONE_BY_ONE) return <Together trips={trips} />;
  return trips.map((trip) => (
    <Callout key={trip.id} urgent role="alert" style={styles.alert}>
      <Fill least={150}>
        <Notice trip={trip} />
      </Fill>
      <GotIt trips={[trip]} />
    </Callout>
  ));
}

const styles = StyleSheet.create({
  alert: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.small },
});
