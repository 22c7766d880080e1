import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { check } from '../../../../rules/input/check';
import { companyChangeInput } from '../../../../rules/input/company';
import AppText from '../../../components/AppText';
import BackBar from '../../../components/BackBar';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import Footer from '../../../components/Footer';
import changedValues from '../../../components/form/changedValues';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import LeaveGuard from '../../../components/form/LeaveGuard';
import TextField from '../../../components/form/TextField';
import useForm from '../../../components/form/useForm';
import Screen from '../../../components/Screen';
import Scroll from '../../../components/Scroll';
import { useChangeCompanyMutation, useCompany } from '../../../services/account.service';
import TimezoneField from '../TimezoneField';
import CountryField from './CountryField';
import VehicleTypeFields from './VehicleTypeFields';

export default function CompanySettings({ navigation }) {
  const { t } = useTranslation();
  const company = useCompany();
  const [changeCompany, { isSuccess: isSaved }] = useChangeCompanyMutation();
  const [initialValues] = useState({ ...company, leadMinutes: String(company.leadMinutes) });
  const form = useForm({
    initialValues,
    read: (values) => check(companyChangeInput, changedValues(initialValues, values)),
    onSubmit: (changes) => changeCompany(changes).unwrap(),
  });

  // In an effect, so that the guard on leaving has stood down.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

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
        <VehicleTypeFields field={form.field} />
      </Scroll>
      <Footer>
        <ErrorMessage error={form.error} />
        <Button label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
      </Footer>
      <LeaveGuard hasChanges={form.formik.dirty && !isSaved} />
    </Screen>
  );
}
