// The price in the reservation form. It is sent beside the ride, and stored outside it.
import { dequal } from 'dequal/lite';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { nameKey, priceBasisOf, quoteFor } from '../../../../rules/billing/quote';
import { parseDuration } from '../../../../rules/duration';
import { ridePriceInput } from '../../../../rules/input/billing';
import { check } from '../../../../rules/input/check';
import { matchesTerms, termsOf, wordsOf } from '../../../../rules/search';
import SuggestField from '../../../components/form/SuggestField';
import { useCompany } from '../../../services/account.service';
import { usePriceQuery, useRatesQuery } from '../../../services/booking.service';
import { useLatest } from '../../../services/latest';
import { selectIsOffline } from '../../../store/connection';
import { useBillingFormatsFor } from '../useBillingFormats';

/** `priceOf(ride)` fetches its price as the form's values. A new ride's is blank. */
function usePriceOf() {
  const formatsFor = useBillingFormatsFor();
  const company = useCompany();
  const latest = useLatest();
  return async (ride) => {
    const { total = null, currency } = ride
      ? await latest(`/reservations/${ride.id}/price`)
      : company;
    return currency && { price: formatsFor(currency).typed(total), currency };
  };
}

/** The form has a `currency` among its values from when its price is known. */
export function useFormPrice() {
  const formatsFor = useBillingFormatsFor();
  const priceOf = usePriceOf();
  return {
    read: ({ price, currency }) =>
      check(ridePriceInput, {
        price: currency && { total: formatsFor(currency).read(price), currency },
      }),
    valuesOf: (ride, { currency }) => currency && priceOf(ride),
  };
}

/** Says what the saved price was set for, while it stands in a form that describes another trip. */
function useOutdatedHint(stored, trip) {
  const formatsFor = useBillingFormatsFor();
  const { id, version } = stored ?? {};
  const { data: saved } = usePriceQuery({ id, version }, { skip: !stored });
  if (!stored || !saved || saved.total === null) return null;
  const formats = formatsFor(saved.currency);
  const basis = saved.pricedFor ?? priceBasisOf(stored);
  const isKept = trip.price === formats.typed(saved.total);
  return isKept && !dequal(basis, priceBasisOf(trip)) ? formats.pricedFor(basis) : null;
}

/** Typing a route's name offers its flat price. */
export function PriceField({ form: { field, values, stored, addValues } }) {
  const { t } = useTranslation();
  const priceOf = usePriceOf();
  const formatsFor = useBillingFormatsFor();
  const { data: rates } = useRatesQuery(undefined, { refetchOnMountOrArgChange: true });
  const company = useCompany();
  const isOffline = useSelector(selectIsOffline);
  // Until it has loaded, the field is locked and no price is sent.
  const load = useEffectEvent(() => values.currency || priceOf(stored).then(addValues, () => {}));
  useEffect(() => void load(), [isOffline, company]);

  const { price = '', currency, vehicleType } = values;
  const formats = currency && rates?.currency === currency && formatsFor(currency);
  const trip = { ...values, durationMin: parseDuration(values.durationMin) };
  const hint = useOutdatedHint(stored, trip);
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
      hint={hint}
      kind="decimal"
      placeholder={quoted ? t('form.byRates', { price: formats.typed(quoted) }) : ''}
      suggestions={routes.map((route) => ({
        label: formats.money(route.price),
        hint: route.name,
        icon: 'map-marker-path',
        price: formats.typed(route.price),
      }))}
      onPick={(route) => field('price').onChange(route.price)}
      {...field('price')}
      {...(!currency && { value: '', readOnly: true })}
    />
  );
}
