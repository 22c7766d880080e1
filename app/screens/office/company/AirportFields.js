import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import FormSection from '../../../components/form/FormSection';
import TextField from '../../../components/form/TextField';

export default function AirportFields({ field }) {
  const { t } = useTranslation();
  return (
    <FormSection title={t('waybill.atAirports')}>
      <TextField
        label={t('waybill.permit')}
        icon="file-certificate-outline"
        kind="name"
        {...field('permitNumber')}
      />
      <AppText variant="small" tone="muted">
        {t('waybill.permitHint')}
      </AppText>
      <TextField
        label={t('settings.company.flightLink')}
        icon="airplane"
        kind="url"
        {...field('flightLink')}
      />
      <AppText variant="small" tone="muted">
        {t('settings.company.flightLinkHint')}
      </AppText>
    </FormSection>
  );
}
