import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { isClash, obstaclesTo } from '../../../../rules/availability';
import { carInstead, fitOf } from '../../../../rules/fit';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import { useMembersQuery } from '../../../services/team.service';
import Obstacles from './Obstacles';

function ClashQuestion({ driverId, obstacles, namesRides, otherCar, onConfirm, onClose }) {
  const { t } = useTranslation();
  const name = useMembersQuery().data?.find(({ id }) => id === driverId)?.displayName;
  const [{ reason, car }] = obstacles;
  return (
    <Dialog
      title={t(`planning.picker.title.${car ? 'car' : reason}`, { name })}
      onClose={onClose}
      actions={
        <>
          <Button kind="text" label={t('planning.picker.another')} onPress={onClose} />
          <Button
            kind={otherCar ? 'outline' : 'primary'}
            label={t('planning.picker.override')}
            onPress={() => onConfirm({ driverId })}
          />
        </>
      }
    >
      <Obstacles obstacles={obstacles} namesRides={namesRides} />
      {otherCar && (
        <Button
          icon="car-outline"
          label={t('planning.picker.useCar', { car: line(otherCar.name, otherCar.vehicleType) })}
          onPress={() => onConfirm({ driverId, carId: otherCar.id })}
        />
      )}
    </Dialog>
  );
}

/**
 * Resolves with the `{driverId}` to give the rides, after asking about any clash. It has a `carId` too
 * if another car was taken. `ask` is that of `useQuestions`.
 */
export async function confirmDriver(ask, rides, driverId, plan) {
  const obstacles = driverId ? fitOf(rides, driverId, plan).obstacles : [];
  if (!obstacles.some(isClash)) return { driverId };
  const namesRides = rides.length > 1;
  const otherCar = !namesRides && carInstead(rides[0], obstacles, plan);
  return ask(ClashQuestion, { driverId, obstacles, namesRides, otherCar });
}

/** The same for giving a ride a `{carId}`. */
export async function confirmCar(ask, ride, carId, plan) {
  const obstacles = obstaclesTo(ride, { carId }, plan);
  if (obstacles.some(isClash)) await ask(ClashQuestion, { obstacles });
  return { carId };
}
