import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createBillingFormats } from '../../../locales/billingFormats';
import { useCompany } from '../../services/account.service';
import { hour12 } from '../../device/hourCycle';

/** Money and dates as the member's company writes them, or as `company` does. */
export default function useBillingFormats(currency, company) {
  const { t, i18n } = useTranslation();
  const ownCompany = useCompany();
  const { timezone, country } = company ?? ownCompany;
  const { language } = i18n;
  return useMemo(
    () => createBillingFormats({ t, language, hour12 }, { timezone, country }, currency),
    [t, language, timezone, country, currency],
  );
}
