import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { line } from '../../../../../locales/formats';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Callout from '../../../../components/Callout';
import Row from '../../../../components/Row';
import { space } from '../../../../constants/theme';
import { useFormats } from '../../../../services/language';
import useCustomerMatch from './useCustomerMatch';

function Fact({ label, text, isCurrent }) {
  return (
    <AppText variant="small" tone={isCurrent ? 'text' : 'muted'} selectable>
      <AppText variant="small" tone={isCurrent ? 'amber' : 'muted'} bold>
        {label}
      </AppText>
      {text ? ` · ${text}` : null}
    </AppText>
  );
}

/** Under whom the ride will be filed. It always takes a line, so that the fields below stay put. */
export default function FiledUnder({ form, onPick }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { match, isCurrent } = useCustomerMatch(form);
  const { customer, near = [] } = match ?? {};
  const describe = ({ name, phone, email }) => line(name, formats.phone(phone), email);
  const fact = (key, text) => (
    <Fact label={t(`customers.filing.${key}`)} text={text} isCurrent={isCurrent} />
  );
  const hint = (key) => (
    <AppText variant="small" tone="muted">
      {t(`customers.filing.${key}`)}
    </AppText>
  );

  return (
    <Callout aria-live="polite" style={styles.callout}>
      {!match && hint('hint')}
      {match && !customer && fact('isNew', near.length > 0 && t('customers.filing.orPick'))}
      {!customer &&
        near.map((other) => (
          <Row key={other.id}>
            <Button
              kind="text"
              icon="account-outline"
              label={describe(other)}
              onPress={() => onPick(other, { keepsTyped: true })}
              style={styles.offer}
            />
          </Row>
        ))}
      {customer && fact('under', describe(customer))}
      {customer?.notes ? fact('notes', customer.notes) : null}
      {customer?.matchedOnlyBy === 'name' && Boolean(customer.phone || customer.email) && (
        <Row spread>
          {hint('nameAlone')}
          <Button kind="text" label={t('customers.filing.same')} onPress={() => onPick(customer)} />
        </Row>
      )}
      {customer?.emailFromVisitor && !customer.matchedOnlyBy && !form.values.customerEmail && (
        <Row spread>
          {hint('fromVisitor')}
          <Button
            kind="text"
            label={t('customers.filing.useEmail')}
            onPress={() => form.setValue('customerEmail', customer.email)}
          />
        </Row>
      )}
    </Callout>
  );
}

const styles = StyleSheet.create({
  callout: { paddingVertical: space.small },
  offer: { flexShrink: 1 },
});
