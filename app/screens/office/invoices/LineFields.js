import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import CheckField from '../../../components/form/CheckField';
import TextField from '../../../components/form/TextField';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { space } from '../../../constants/theme';

/** Memoised, because an account's month can be hundreds of lines and a key changes one. */
export default memo(function LineFields({
  line,
  index,
  currency,
  formats,
  descriptionFault,
  amountFault,
  hasTax,
  readOnly,
  setValues,
}) {
  const { t } = useTranslation();
  const replaceWith = (changed) =>
    readOnly || setValues((values) => ({ ...values, lines: values.lines.with(index, changed) }));
  // A ride takes its waiting and costs with it.
  const goesWith = ({ key, rideId }) => key === line.key || (line.trip && rideId === line.rideId);
  const remove = () =>
    readOnly ||
    setValues((values) => ({ ...values, lines: values.lines.filter((it) => !goesWith(it)) }));
  return (
    <View style={styles.line}>
      {line.trip && <AppText variant="small">{formats.tripTimes(line.trip)}</AppText>}
      {line.cautions ? (
        <AppText variant="small" tone="amber">
          {line.cautions}
        </AppText>
      ) : null}
      <Row wrap style={styles.fields}>
        <Fill least={400} style={styles.description}>
          <TextField
            autoFocus={!line.description}
            label={t('invoices.description')}
            value={line.description}
            error={descriptionFault}
            onChange={(description) => replaceWith({ ...line, description })}
          />
        </Fill>
        <Fill least={180}>
          <TextField
            label={t('invoices.amount', { currency })}
            autoFocus={line.amount === '-'}
            kind="decimal"
            value={line.amount}
            error={amountFault}
            onChange={(amount) => replaceWith({ ...line, amount })}
            trailing={
              <IconButton
                icon="trash-can-outline"
                tone="muted"
                label={t('invoices.removeLine', { number: index + 1 })}
                onPress={remove}
              />
            }
          />
        </Fill>
      </Row>
      {(hasTax || line.untaxed) && (
        <CheckField
          label={t('invoices.untaxed')}
          value={Boolean(line.untaxed)}
          onChange={(untaxed) => replaceWith({ ...line, untaxed })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: space.tight, marginBottom: space.small },
  fields: { alignItems: 'flex-start' },
  description: { flexGrow: 10 },
});
