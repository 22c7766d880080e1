import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Callout from '../../../../components/Callout';
import FormSection from '../../../../components/form/FormSection';
import Loading from '../../../../components/Loading';
import MovableRide from './MovableRide';
import MoveAllButton from './MoveAllButton';
import useUnfinishedRides from './useUnfinishedRides';

const AT_A_TIME = 20;

/** What a member has yet to drive. They are `isStranded` when the member no longer can. */
export default function UnfinishedRides({ driverId, isStranded }) {
  const { t } = useTranslation();
  const { rides, isLoaded, error } = useUnfinishedRides(driverId);
  const [shown, setShown] = useState(AT_A_TIME);
  const count = rides.length;
  if (!isLoaded) return <Loading error={error} />;
  if (count === 0) return null;
  return (
    <FormSection title={t('team.rides.title', { count })}>
      {isStranded && (
        <Callout urgent role="alert">
          <AppText variant="small">{t('team.rides.stranded', { count })}</AppText>
        </Callout>
      )}
      <MoveAllButton driverId={driverId} rides={rides} />
      {rides.slice(0, shown).map((ride) => (
        <MovableRide key={ride.id} ride={ride} />
      ))}
      {count > shown && (
        <Button
          kind="text"
          label={t('team.rides.showMore')}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </FormSection>
  );
}
