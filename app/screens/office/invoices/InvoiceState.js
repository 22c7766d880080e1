import { useTranslation } from 'react-i18next';
import { stateOf } from '../../../../rules/billing/invoice';
import Badge from '../../../components/Badge';
import { colors } from '../../../constants/theme';

const COLORS = { unpaid: colors.amber, paid: colors.good, void: colors.danger };

export default function InvoiceState({ invoice }) {
  const { t } = useTranslation();
  const state = stateOf(invoice);
  return <Badge label={t(`invoices.state.${state}`)} color={COLORS[state]} />;
}
