import { dequal } from 'dequal/lite';
import { useTranslation } from 'react-i18next';
import { contactOf } from '../../../../../rules/customer/contact';
import ConfirmDialog from '../../../../components/ConfirmDialog';
import { matchUrlOf } from '../../../../services/customers.service';
import { useLatest } from '../../../../services/latest';

/** Asks before an edit moves a ride away from the customer whose invoice it is on. */
export default function useBilledQuestion() {
  const { t } = useTranslation();
  const latest = useLatest();
  return async (fields, { stored, ask }) => {
    const mayMove = stored && (fields.customerId || !dequal(contactOf(fields), contactOf(stored)));
    const billed = mayMove && (await latest(matchUrlOf(fields, stored))).billed;
    if (!billed) return;
    await ask(ConfirmDialog, {
      title: t('customers.filing.moveQuestion'),
      message: t('customers.filing.moveMessage', billed),
      confirmLabel: t('customers.filing.move'),
    });
  };
}
