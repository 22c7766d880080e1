import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { fitOf } from '../../../../../rules/fit';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import FormDialog from '../../../../components/form/FormDialog';
import SelectField from '../../../../components/form/SelectField';
import useForm from '../../../../components/form/useForm';
import { usePlanningCalls } from '../../../../services/planning.service';
import { needsHandover } from '../../../ride/HandoverDialog';
import BusyCheck from '../../../ride/picker/BusyCheck';
import HintLimit from '../../../ride/picker/HintLimit';
import Obstacles from '../../../ride/picker/Obstacles';
import useDriverOptions from '../../../ride/picker/useDriverOptions';
import { confirmStartingOver } from '../../../ride/StartOver';

const schema = v.object({ driverId: v.string() });

function MoveAllDialog({ fromId, rides, leavesSome, onClose }) {
  const { t } = useTranslation();
  const { assign } = usePlanningCalls();
  const { options, plan, check } = useDriverOptions(rides);
  const form = useForm({
    initialValues: { driverId: null },
    schema,
    async confirm(choice, { ask }) {
      await confirmStartingOver(ask, rides, choice.driverId);
      return choice;
    },
    // A ride that has moved leaves `rides`, so after a failure the button goes on with the rest.
    async onSubmit({ driverId }) {
      const { refused } = await assign(
        rides.map(({ id, version }) => ({ reservationId: id, version, driverId })),
      );
      if (refused.length > 0) throw refused[0];
      onClose();
    },
  });
  const { driverId } = form.values;
  const obstacles = driverId ? fitOf(rides, driverId, plan).obstacles : [];
  return (
    <FormDialog
      title={t('team.rides.move', { count: rides.length })}
      form={form}
      submitLabel={t('detail.reassign')}
      onClose={onClose}
    >
      <SelectField
        label={t('team.rides.newDriver')}
        icon="steering"
        options={options.filter(({ value }) => value !== fromId)}
        {...form.field('driverId')}
      />
      <HintLimit rides={rides} />
      <BusyCheck check={check} />
      {obstacles.length > 0 && <Obstacles obstacles={obstacles} namesRides />}
      {leavesSome && (
        <AppText variant="small" tone="muted">
          {t('team.rides.inProgressStays')}
        </AppText>
      )}
    </FormDialog>
  );
}

/** Gives all of a driver's rides to one other driver, or to nobody. */
export default function MoveAllButton({ driverId, rides }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const movable = rides.filter((ride) => !needsHandover(ride, null));
  return (
    <>
      {movable.length > 1 && (
        <Button
          kind="outline"
          icon="account-switch-outline"
          label={t('team.rides.move', { count: movable.length })}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <MoveAllDialog
          fromId={driverId}
          rides={movable}
          leavesSome={movable.length < rides.length}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
