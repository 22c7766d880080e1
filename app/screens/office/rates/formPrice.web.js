// The price in the reservation form. It is sent beside the ride, and stored outside it.
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { nameKey, quoteFor } from '../../../../rules/billing/quote';
import { parseDuration } from '../../../../rules/duration';
import { ridePriceInput } from '../../../../rules/input/billing';
import { check } from '../../../../rules/input/check';
import { matchesTerms, termsOf, wordsOf } from '../../../../rules/search';
import SuggestField from '../../../components/form/SuggestField';
import { useCompany } from '../../../services/account.service';
import { usePriceQuery, useRatesQuery } from '../../../services/booking.service';
import { useLatest } from '../../../services/latest';
import { useBillingFormatsFor } from '../useBillingFormats';

const FRESH = { refetchOnMountOrArgChange: true };

function useTypedPrice() {
  const formatsFor = useBillingFormatsFor();
  const company = useCompany();
  return ({ total = null, currency = company.currency } = {}) =>
    currency && { price: formatsFor(currency).typed(total), currency };
}

/** The form has a `currency` among its values from when its price is known. */
export function useFormPrice() {
  const formatsFor = useBillingFormatsFor();
  const typedPrice = useTypedPrice();
  const latest = useLatest();
  return {
    read: ({ price, currency }) =>
      check(ridePriceInput, {
        price: currency && { total: formatsFor(currency).read(price), currency },
      }),
    valuesOf: async (ride, { currency }) =>
      currency && typedPrice(ride && (await latest(`/reservations/${ride.id}/price`))),
  };
}

/** Typing a route's name offers its flat price. */
export function PriceField({ form: { field, values, stored, addValues } }) {
  const { t } = useTranslation();
  const typedPrice = useTypedPrice();
  const formatsFor = useBillingFormatsFor();
  const { data: rates } = useRatesQuery(undefined, FRESH);
  const query = usePriceQuery(stored ? { id: stored.id } : skipToken, FRESH);
  const known = (!stored || (query.data && !query.isFetching)) && typedPrice(query.data);
  const isKnown = Boolean(known);
  const start = useEffectEvent(() => addValues(known));
  useEffect(() => {
    if (isKnown) start();
  }, [isKnown]);

  const { price = '', currency, vehicleType } = values;
  const formats = currency && rates?.currency === currency && formatsFor(currency);
  const trip = { ...values, durationMin: parseDuration(values.durationMin) };
  const quoted = formats && quoteFor(rates, trip).total;
  const isMeant = (route) =>
    nameKey(route.vehicleType) === nameKey(vehicleType) &&
    matchesTerms(wordsOf(route.name), termsOf(price));
  const routes = formats ? rates.routes.filter(isMeant) : [];

  return (
    <SuggestField
      label={t('form.price')}
      note={currency}
      icon="cash"
      kind="decimal"
      placeholder={quoted ? t('form.byRates', { price: formats.typed(quoted) }) : ''}
      suggestions={routes.map((route) => ({
        label: formats.money(route.price),
        hint: route.name,
        icon: 'map-marker-path',
        price: formats.typed(route.price),
      }))}
      onSearch={() => {}}
      onPick={(route) => field('price').onChange(route.price)}
      {...field('price')}
      {...(!currency && { value: '', readOnly: true })}
    />
  );
}
