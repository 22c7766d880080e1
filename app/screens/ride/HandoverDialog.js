import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { address } from '../../../rules/input/fields';
import AppText from '../../components/AppText';
import AddressField, { BLANK_ADDRESS } from '../../components/form/AddressField';
import FormDialog from '../../components/form/FormDialog';
import useForm from '../../components/form/useForm';

const schema = v.object({ pickup: address });

/** A new driver starts from the top, but a passenger on board is no longer at the pickup. */
export const needsHandover = (ride, driverId) =>
  ride.status === 'in_progress' && (driverId || null) !== ride.driverId;

export default function HandoverDialog({ lastAnswer = BLANK_ADDRESS, onConfirm, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { pickup: lastAnswer },
    schema,
    onSubmit: ({ pickup }) => onConfirm(pickup),
  });
  return (
    <FormDialog
      title={t('detail.handover.title')}
      form={form}
      submitLabel={t('detail.reassign')}
      onClose={onClose}
    >
      <AppText tone="muted">{t('detail.handover.message')}</AppText>
      <AddressField
        label={t('detail.handover.label')}
        icon="navigation-variant-outline"
        {...form.field('pickup')}
      />
    </FormDialog>
  );
}
