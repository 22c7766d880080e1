import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { check } from '../../../../rules/input/check';
import { address } from '../../../../rules/input/fields';
import AddressField, { BLANK_ADDRESS } from '../../../components/form/AddressField';
import FormDialog from '../../../components/form/FormDialog';
import { useRideCalls } from '../../../services/rides.service';
import useRideForm from '../useRideForm';

const schema = v.object({ handoverAddress: address });

export default function MeetingPlaceDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const { edit } = useRideCalls();
  const form = useRideForm(ride, {
    initialValues: { handoverAddress: ride.handoverAddress ?? BLANK_ADDRESS },
    read: (values) => check(schema, values),
    onSubmit: (changes, { stored }) => edit(stored, changes).then(onClose),
  });
  return (
    <FormDialog title={t('detail.handover.title')} form={form} onClose={onClose}>
      <AddressField label={t('detail.handover.label')} {...form.field('handoverAddress')} />
    </FormDialog>
  );
}
