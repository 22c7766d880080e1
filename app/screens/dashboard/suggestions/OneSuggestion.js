import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { line } from '../../../../locales/formats';
import { carFor } from '../../../../rules/fleet';
import Button from '../../../components/Button';
import { useFleet } from '../../../services/planning.service';
import { useDrivers } from '../../../services/team.service';
import { selectRide } from '../../../store/shownRides';
import DriverPicker from '../../ride/picker/DriverPicker';
import BoardBar from '../board/BoardBar';

/** The suggestion for the ride that is open, to change or drop without dragging. */
export default function OneSuggestion({ id, proposal: { choices, change } }) {
  const { t } = useTranslation();
  const ride = useSelector((state) => selectRide(state, id));
  const rides = useMemo(() => [ride], [ride]);
  const [isPicking, setIsPicking] = useState(false);
  const choice = choices.get(id);
  const driver = useDrivers()?.find((member) => member.id === choice.driverId);
  const car = carFor(choice, useFleet());
  if (!ride) return null;

  function pick(other) {
    setIsPicking(false);
    change(ride, other);
  }

  return (
    <BoardBar
      text={t('planning.suggest.forRide', {
        number: ride.number,
        choice: line(driver?.displayName, car?.name),
      })}
    >
      <Button
        kind="text"
        label={t('planning.suggest.drop')}
        onPress={() => change(ride, { driverId: null })}
      />
      <Button kind="text" label={t('planning.suggest.change')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <DriverPicker
          rides={rides}
          choices={choices}
          onChoose={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </BoardBar>
  );
}
