import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import Loading from '../../../components/Loading';
import { lossDismissed, selectIsRemoved, selectLostTrips } from '../../../store/rides';

/** In place of a trip that isn't in the store: it is loading, was taken away, or can't be had. */
export default function MissingTrip({ id, number: linkedNumber, error }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [number] = useState(useSelector(selectLostTrips).get(id) ?? linkedNumber);
  const isDenied =
    useSelector((state) => selectIsRemoved(state, id)) || error?.code === 'forbidden';

  // This screen says it, so the banner needn't.
  useEffect(() => {
    dispatch(lossDismissed(id));
  }, [dispatch, id]);

  if (!isDenied) return <Loading error={error} />;
  return (
    <EmptyState
      icon="account-cancel-outline"
      title={number ? t('ride.noLongerYours', { number }) : t('errors.forbidden')}
      hint={t(number ? 'notices.unassigned' : 'errors.driver.not_yours')}
    />
  );
}
