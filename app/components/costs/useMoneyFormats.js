import { lruMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { createMoneyFormats } from '../../../locales/moneyFormats';
import { useCompany } from '../../services/account.service';

const formatsFor = lruMemoize(createMoneyFormats);

/** Gives `formatsIn(currency)`, since each cost keeps the currency that it was paid in. */
export default function useMoneyFormats() {
  const { language } = useTranslation().i18n;
  const { country } = useCompany();
  return (currency) => formatsFor(language, country, currency);
}
