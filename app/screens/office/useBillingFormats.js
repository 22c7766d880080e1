import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createBillingFormats } from '../../../locales/billingFormats';
import { useCompany } from '../../services/account.service';
import { hour12 } from '../../device/hourCycle';

/** `formatsFor(currency)`, for a form whose currency can change while it is open. */
export function useBillingFormatsFor(company) {
  const { t, i18n } = useTranslation();
  const ownCompany = useCompany();
  const { timezone, country } = company ?? ownCompany;
  const { language } = i18n;
  return useMemo(
    () =>
      lruMemoize((currency) =>
        createBillingFormats({ t, language, hour12 }, { timezone, country }, currency),
      ),
    [t, language, timezone, country],
  );
}

/** Money and dates as the member's company writes them, or as `company` does. */
export default function useBillingFormats(currency, company) {
  return useBillingFormatsFor(company)(currency);
}
