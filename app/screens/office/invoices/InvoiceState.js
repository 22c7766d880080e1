import { useTranslation } from 'react-i18next';
import { isOverdue, stateOf } from '../../../../rules/billing/invoice';
import Badge from '../../../components/Badge';
import { colors } from '../../../constants/theme';
import { useToday } from '../../../services/clock.service';

const COLORS = {
  unpaid: colors.amber,
  paid: colors.good,
  overdue: colors.danger,
  void: colors.muted,
};

export default function InvoiceState({ invoice }) {
  const { t } = useTranslation();
  const state = isOverdue(invoice, useToday()) ? 'overdue' : stateOf(invoice);
  return <Badge label={t(`invoices.state.${state}`)} color={COLORS[state]} />;
}
