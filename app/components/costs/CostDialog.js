import { useTranslation } from 'react-i18next';
import { OTHER_CURRENCY } from '../../../rules/billing/money';
import { check } from '../../../rules/input/check';
import { costChangeInput } from '../../../rules/input/rideRecord';
import { LIMITS } from '../../../rules/limits';
import { refuseField } from '../../../rules/refusal';
import { COST_KINDS } from '../../../rules/ride/costs';
import { useCompany } from '../../services/account.service';
import Choices from '../Choices';
import FormDialog from '../form/FormDialog';
import TextField from '../form/TextField';
import useForm from '../form/useForm';
import useMoneyFormats from './useMoneyFormats';

const NEW_COST = { kind: 'toll', amount: null, note: '' };
const EXAMPLE_AMOUNT = 1250;

/**
 * Takes a new cost, or corrects `cost`, which may change while this is open.
 * `onSubmit(cost, {id, changes})` saves it.
 */
export default function CostDialog({ cost, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  const company = useCompany();
  const { currency } = cost ?? company;
  const formats = useMoneyFormats()(currency);
  const valuesOf = ({ kind, amount, note }) => ({ kind, amount: formats.typed(amount), note });
  const labelOf = (name) => t(`costs.field.${name}`, { currency });

  function read(values) {
    const amount = formats.read(values.amount);
    if (amount === OTHER_CURRENCY) return refuseField('amount', 'rates.faults.otherCurrency');
    if (amount > LIMITS.costAmount) return refuseField('amount', 'costs.tooLarge');
    return amount > 0
      ? check(costChangeInput, { ...values, amount })
      : refuseField('amount', 'costs.badAmount', { example: formats.typed(EXAMPLE_AMOUNT) });
  }

  const form = useForm({
    initialValues: valuesOf(cost ?? NEW_COST),
    ...(cost && { stored: cost, load: () => ({ stored: cost, values: valuesOf(cost) }) }),
    labelOf,
    textOf: (name, value) => (name === 'kind' ? t(`costs.kind.${value}`) : value),
    read,
    onSubmit: (value, save) => onSubmit({ ...value, currency }, save).then(onClose),
  });
  const kinds = COST_KINDS.map((value) => ({ value, label: t(`costs.kind.${value}`) }));

  return (
    <FormDialog
      title={t(cost ? 'costs.correctTitle' : 'costs.addTitle')}
      submitLabel={cost ? undefined : t('costs.submit')}
      form={form}
      onClose={onClose}
    >
      <Choices label={labelOf('kind')} options={kinds} {...form.field('kind')} />
      <TextField
        label={labelOf('amount')}
        kind="decimal"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('amount')}
      />
      <TextField label={labelOf('note')} onSubmitEditing={form.submit} {...form.field('note')} />
      {children}
    </FormDialog>
  );
}
