import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Callout from '../../../components/Callout';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Dialog from '../../../components/Dialog';
import Loading from '../../../components/Loading';
import { useEraseCustomerMutation, useErasureQuery } from '../../../services/customers.service';
import { unlessMissing } from '../../../services/latest';

export default function EraseDialog({ customer: { id, name, optedOut }, onErased, onClose }) {
  const { t } = useTranslation();
  const [erase] = useEraseCustomerMutation();
  const { data: counts, error, refetch } = useErasureQuery(id);
  const frame = { title: t('customers.erase.question', { name }), onClose };
  const fact = (key) => <AppText>{t(`customers.erase.${key}`, { count: counts[key] })}</AppText>;

  if (!counts || counts.unfinished > 0) {
    return (
      <Dialog
        {...frame}
        actions={<Button kind="text" label={t('common.cancel')} onPress={onClose} />}
      >
        {counts ? fact('unfinished') : <Loading error={error} onRetry={refetch} />}
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      {...frame}
      message={t('customers.erase.message')}
      confirmLabel={t('customers.erase.confirm')}
      // They are already gone if an earlier try got no answer.
      onConfirm={() => erase(id).unwrap().catch(unlessMissing).then(onErased)}
    >
      {counts.unbilled > 0 && <Callout urgent>{fact('unbilled')}</Callout>}
      {counts.invoices > 0 && fact('invoices')}
      {optedOut && fact('optOutHolds')}
    </ConfirmDialog>
  );
}
