import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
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
  readOnly,
  setValues,
}) {
  const { t } = useTranslation();
  const replaceWith = (...lines) =>
    readOnly ||
    setValues((values) => ({ ...values, lines: values.lines.toSpliced(index, 1, ...lines) }));
  return (
    <View style={styles.line}>
      {line.trip && <AppText variant="small">{formats.tripTimes(line.trip)}</AppText>}
      <Row wrap style={styles.fields}>
        <Fill least={400} style={styles.description}>
          <TextField
            autoFocus={!line.trip}
            label={t('invoices.description')}
            value={line.description}
            error={descriptionFault}
            onChange={(description) => replaceWith({ ...line, description })}
          />
        </Fill>
        <Fill least={180}>
          <TextField
            label={t('invoices.amount', { currency })}
            kind="decimal"
            value={line.amount}
            error={amountFault}
            onChange={(amount) => replaceWith({ ...line, amount })}
            trailing={
              <IconButton
                icon="trash-can-outline"
                tone="muted"
                label={t('invoices.removeLine', { number: index + 1 })}
                onPress={() => replaceWith()}
              />
            }
          />
        </Fill>
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: space.tight, marginBottom: space.small },
  fields: { alignItems: 'flex-start' },
  description: { flexGrow: 10 },
});
