import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import EmptyState from '../../../components/EmptyState';
import GotIt from '../../../components/GotIt';
import Loading from '../../../components/Loading';
import useTripName from '../../../components/useTripName';
import { selectCalledOffTrips } from '../../../store/driverNews';
import { selectIsRemoved } from '../../../store/rides';

/** In place of a trip that isn't in the store: it is loading, was taken away, or can't be had. */
export default function MissingTrip({ id, number: linkedNumber, error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lost = useSelector(selectCalledOffTrips, shallowEqual).find((trip) => trip.id === id);
  const [number, setNumber] = useState(linkedNumber);
  if (lost && !number) setNumber(lost.number);
  const name = useTripName({ id, number });
  const isDenied =
    useSelector((state) => selectIsRemoved(state, id)) || error?.code === 'forbidden';

  // Should the trip come back, the driver won't have opened it.
  useEffect(() => {
    if (isDenied) navigation.setParams({ unasked: true });
  }, [navigation, isDenied]);

  if (!isDenied) return <Loading error={error} />;
  return (
    <EmptyState
      icon="account-cancel-outline"
      title={number ? t('ride.noLongerYours', { number }) : t('errors.forbidden')}
      hint={t(number ? 'notices.unassigned' : 'errors.driver.not_yours')}
    >
      {lost && <AppText centered>{name}</AppText>}
      {lost && <GotIt trips={[lost]} />}
    </EmptyState>
  );
}
