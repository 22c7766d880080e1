import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { priceInput } from '../../../../rules/input/billing';
import { check } from '../../../../rules/input/check';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Fill from '../../../components/Fill';
import FormDialog from '../../../components/form/FormDialog';
import TextField from '../../../components/form/TextField';
import useRecordForm from '../../../components/form/useRecordForm';
import Row from '../../../components/Row';
import { usePriceQuery, useSetPriceMutation } from '../../../services/booking.service';
import { errorText } from '../../../services/language';
import useBillingFormats, { useBillingFormatsFor } from '../useBillingFormats';
import useWhileShown from '../useWhileShown';

function PriceDialog({ id, price, onClose }) {
  const { t } = useTranslation();
  const [setPrice] = useSetPriceMutation();
  const formatsFor = useBillingFormatsFor();
  const valuesOf = ({ total, currency }) => ({
    total: formatsFor(currency).typed(total),
    currency,
  });
  const form = useRecordForm(price, {
    urlOf: () => `/reservations/${id}/price`,
    valuesOf,
    typed: valuesOf({ ...price, total: price.total ?? price.suggested }),
    labelOf: (name) => t(name === 'total' ? 'rates.price' : 'rates.currency'),
    read: ({ total, currency }) =>
      check(priceInput, { total: formatsFor(currency).read(total), currency }),
    onSubmit: (change) =>
      setPrice({ id, ...change })
        .unwrap()
        .then(onClose),
  });
  return (
    <FormDialog title={t('rates.setPrice')} form={form} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('rates.priceIn', { currency: form.values.currency })}
        kind="decimal"
        onSubmitEditing={form.submit}
        {...form.field('total')}
      />
    </FormDialog>
  );
}

function Price({ id, price, heading }) {
  const { t } = useTranslation();
  const { total, route, suggested, pricedFor } = price;
  const formats = useBillingFormats(price.currency);
  const [isEditing, setIsEditing] = useState(false);
  const note = route
    ? t('rates.quotedFor', { route })
    : (total === null || pricedFor) &&
      suggested !== null &&
      t('rates.suggested', { price: formats.money(suggested) });
  return (
    <Row>
      <Fill>
        {heading}
        <AppText bold>{total === null ? t('rates.notSet') : formats.money(total)}</AppText>
        {pricedFor && (
          <AppText variant="small" tone="amber">
            {formats.pricedFor(pricedFor)}
          </AppText>
        )}
        {note && (
          <AppText variant="small" tone="muted">
            {note}
          </AppText>
        )}
      </Fill>
      <Button kind="text" label={t('rates.setPrice')} onPress={() => setIsEditing(true)} />
      {isEditing && <PriceDialog id={id} price={price} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}

export default function RidePrice({ ride: { id, version } }) {
  const { t } = useTranslation();
  const { data: price, error } = usePriceQuery({ id, version }, useWhileShown());
  const heading = (
    <AppText variant="label" tone="muted">
      {t('rates.price')}
    </AppText>
  );
  if (price) return <Price id={id} price={price} heading={heading} />;
  return (
    <View>
      {heading}
      <AppText variant="small" tone="muted">
        {error ? errorText(error) : t('common.loading')}
      </AppText>
    </View>
  );
}
