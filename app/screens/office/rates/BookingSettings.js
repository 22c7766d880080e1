import { useTranslation } from 'react-i18next';
import CheckField from '../../../components/form/CheckField';
import FormSection from '../../../components/form/FormSection';
import TextField from '../../../components/form/TextField';
import { useCompany } from '../../../services/account.service';
import SettingsGroup from '../../settings/SettingsGroup';
import PublicLink from '../PublicLink';
import RatesRow from './RatesRow';

export default function BookingSettings({ rates }) {
  const { t } = useTranslation();
  const company = useCompany();
  const { bookingOpen, minNoticeHours } = rates;
  return (
    <FormSection title={t('rates.booking')}>
      <SettingsGroup>
        <RatesRow
          icon="web"
          label={t('rates.bookingPage')}
          hint={t('rates.notice', { hours: minNoticeHours })}
          value={t(bookingOpen ? 'rates.open' : 'rates.closed')}
          rates={rates}
          valuesOf={(latest) => ({
            bookingOpen: latest.bookingOpen,
            minNoticeHours: String(latest.minNoticeHours),
          })}
        >
          {({ field }) => (
            <>
              <CheckField label={t('rates.takeBookings')} {...field('bookingOpen')} />
              <TextField
                label={t('rates.minNoticeHours')}
                kind="number"
                {...field('minNoticeHours')}
              />
            </>
          )}
        </RatesRow>
        {bookingOpen && <PublicLink label={t('rates.viewPage')} path={`/app/book/${company.id}`} />}
      </SettingsGroup>
    </FormSection>
  );
}
