import { useTranslation } from 'react-i18next';
import { companyChangeInput } from '../../../../rules/input/company';
import AppText from '../../../components/AppText';
import BackBar from '../../../components/BackBar';
import FieldRow from '../../../components/form/FieldRow';
import FormFooter from '../../../components/form/FormFooter';
import FormSection from '../../../components/form/FormSection';
import TextField from '../../../components/form/TextField';
import useRecordForm, { typedValues } from '../../../components/form/useRecordForm';
import Screen from '../../../components/Screen';
import Scroll from '../../../components/Scroll';
import { useChangeCompanyMutation, useCompany } from '../../../services/account.service';
import TimezoneField from '../TimezoneField';
import AirportFields from './AirportFields';
import CountryField from './CountryField';
import VehicleTypeFields from './VehicleTypeFields';

const LABELS = {
  name: 'auth.companyName',
  timezone: 'auth.timezone',
  country: 'settings.company.country',
  dispatchPhone: 'settings.company.phone',
  permitNumber: 'waybill.permit',
  flightLink: 'settings.company.flightLink',
  leadMinutes: 'settings.company.lead',
  gapMinutes: 'planning.settings.gap',
  shiftHours: 'planning.settings.shift',
  vehicleTypes: 'settings.company.vehicleTypes',
};

export default function CompanySettings({ navigation }) {
  const { t } = useTranslation();
  const company = useCompany();
  const [changeCompany] = useChangeCompanyMutation();
  const form = useRecordForm(
    { company },
    {
      urlOf: () => '/me',
      valuesOf: (me) => typedValues(me.company, Object.keys(LABELS)),
      labelOf: (name) => t(LABELS[name]),
      schema: companyChangeInput,
      onSubmit: (_, { changes }) => changeCompany(changes).unwrap(),
    },
  );

  return (
    <Screen>
      <BackBar title={t('settings.company.title')} />
      <Scroll>
        <TextField
          label={t('auth.companyName')}
          icon="domain"
          kind="name"
          {...form.field('name')}
        />
        <FieldRow>
          <TimezoneField
            hint={form.values.timezone !== company.timezone && t('settings.company.timezoneHint')}
            {...form.field('timezone')}
          />
          <CountryField {...form.field('country')} />
        </FieldRow>
        <FormSection title={t('settings.company.dispatch')}>
          <TextField
            label={t('settings.company.phone')}
            icon="phone-outline"
            kind="phone"
            {...form.field('dispatchPhone')}
          />
          <AppText variant="small" tone="muted">
            {t('settings.company.phoneHint')}
          </AppText>
          <TextField
            label={t('settings.company.lead')}
            icon="timer-outline"
            kind="number"
            {...form.field('leadMinutes')}
          />
          <AppText variant="small" tone="muted">
            {t('settings.company.leadHint')}
          </AppText>
        </FormSection>
        <FormSection title={t('planning.settings.title')}>
          <FieldRow>
            <TextField
              label={t(LABELS.gapMinutes)}
              icon="timer-sand"
              kind="number"
              {...form.field('gapMinutes')}
            />
            <TextField
              label={t(LABELS.shiftHours)}
              icon="clock-outline"
              kind="number"
              {...form.field('shiftHours')}
            />
          </FieldRow>
          <AppText variant="small" tone="muted">
            {t('planning.settings.hint')}
          </AppText>
        </FormSection>
        <AirportFields field={form.field} />
        <VehicleTypeFields field={form.field} />
      </Scroll>
      <FormFooter form={form} onSaved={() => navigation.goBack()} />
    </Screen>
  );
}
