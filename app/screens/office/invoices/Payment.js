import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useInvoiceCalls } from '../../../services/invoices.service';
import AmountRow from './AmountRow';

export default function Payment({ invoice, payment, formats }) {
  const { t } = useTranslation();
  const { reverse } = useInvoiceCalls();
  const [isAsking, setIsAsking] = useState(false);
  const { amount, byName, reversedAt, reversedByName: name } = payment;

  if (reversedAt) {
    const reversal = { amount: formats.money(amount), name, date: formats.fullDate(reversedAt) };
    return (
      <AmountRow
        tone="muted"
        label={formats.payment(payment)}
        detail={t('invoices.reversed', reversal)}
      />
    );
  }
  return (
    <AmountRow label={formats.payment(payment)} detail={byName} text={formats.money(-amount)}>
      <Button kind="text" label={t('invoices.reverse')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('invoices.reverseQuestion')}
          message={t('invoices.reverseMessage', { amount: formats.money(amount) })}
          confirmLabel={t('invoices.reverse')}
          onConfirm={() => reverse(invoice, payment)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </AmountRow>
  );
}
