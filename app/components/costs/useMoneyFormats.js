import { lruMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { createMoneyFormats } from '../../../locales/moneyFormats';
import { useCompany } from '../../services/account.service';

const formatsFor = lruMemoize(createMoneyFormats);

/** Gives `formatsIn(currency)`, since each cost keeps the currency that it was paid in. */
export default function useMoneyFormats() {
  const { language } = useTranslation().i18n;
  // Sign In has no company, and still lists the costs that wait on the device.
  const country = useCompany()?.country ?? 'US';
  return (currency) => formatsFor(language, country, currency);
}
